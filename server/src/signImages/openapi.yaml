paths:
  /sign-image:
    get:
      operationId: getSignImage
      summary: Render text as a texture for a sign or an idle screen
      parameters:
        - name: style
          in: query
          required: true
          description: >-
            `title` is text in `color` on a transparent background. `label` is white text on a plate
            of `color`. `screen` is a title card tinted with `color`.
          schema: { type: string, enum: [title, label, screen] }
        - name: text
          in: query
          required: true
          allowReserved: true
          schema: { type: string, maxLength: 200 }
        - name: caption
          in: query
          allowReserved: true
          allowEmptyValue: true
          schema: { type: string, maxLength: 200 }
        - name: color
          in: query
          allowReserved: true
          schema: { type: string, pattern: '^#[0-9A-Fa-f]{6}$', default: '#4900FF' }
        - name: aspectRatio
          in: query
          required: true
          description: Width divided by height.
          schema: { type: number, minimum: 0.25, maximum: 24 }
      responses:
        '200':
          description: An image whose long edge is 1024 pixels.
          content:
            image/png: { schema: { type: string, format: binary } }
        default: { $ref: '#/components/responses/Error' }
