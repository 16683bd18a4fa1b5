# Generated from src/**/openapi.yaml by `npm run build:openapi`. Edit those files.
openapi: 3.0.3
info:
  title: Rotunda API
  version: 1.0.0
  description: An error is `{ error, message }`. A record that the caller may not see returns 404. A
    list is `{ items, nextCursor }`, paged by `cursor` and `limit`. Text lengths count code points
    after trimming.
security:
  - bearerAuth: []
paths:
  /me/apartment/join:
    post:
      operationId: joinApartment
      summary: Join the private session of the user's own apartment (plus and enterprise)
      description: Returns `forbidden` while the `apartment` flag is off.
      requestBody:
        $ref: "#/components/requestBodies/Join"
      responses:
        "200":
          $ref: "#/components/responses/JoinResult"
        default:
          $ref: "#/components/responses/Error"
  /audit-log:
    get:
      operationId: listAuditEntries
      summary: List administrative changes (admins and operators)
      parameters:
        - $ref: "#/components/parameters/ManagerRole"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of entries, newest first.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                additionalProperties: false
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/AuditEntry"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /auth/code:
    post:
      operationId: sendSignInCode
      summary: Email a one-time sign-in code
      description: A new code voids the previous one. An address gets five codes in 10 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - email
              additionalProperties: false
              properties:
                email:
                  type: string
                  maxLength: 400
      responses:
        "204":
          description: The email was sent.
        default:
          $ref: "#/components/responses/Error"
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a sign-in code for an access token
      description: The first sign-in creates a free user.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - email
                - code
              additionalProperties: false
              properties:
                email:
                  type: string
                  maxLength: 400
                code:
                  type: string
                  maxLength: 100
      responses:
        "200":
          description: The user is signed in.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SignInResult"
        default:
          $ref: "#/components/responses/Error"
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke this access token and close its sockets
      x-allow-inactive-account: true
      responses:
        "204":
          description: The token is revoked.
        default:
          $ref: "#/components/responses/Error"
  /sessions/{sessionId}/bans:
    parameters:
      - $ref: "#/components/parameters/SessionId"
    post:
      operationId: banUser
      summary: Kick a user and ban them from the session (hosts)
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - userId
              additionalProperties: false
              properties:
                userId:
                  $ref: "#/components/schemas/Id"
      responses:
        "204":
          description: The user is banned.
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: listBans
      summary: List the banned users (hosts)
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of bans.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - userId
                        - displayName
                        - avatar
                        - createdAt
                      additionalProperties: false
                      properties:
                        userId:
                          $ref: "#/components/schemas/Id"
                        displayName:
                          type: string
                        avatar:
                          $ref: "#/components/schemas/AvatarAppearance"
                        createdAt:
                          $ref: "#/components/schemas/Timestamp"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /sessions/{sessionId}/bans/{userId}:
    parameters:
      - $ref: "#/components/parameters/SessionId"
      - $ref: "#/components/parameters/UserId"
    delete:
      operationId: unbanUser
      summary: Lift a ban (hosts)
      responses:
        "204":
          description: The user can join again.
        default:
          $ref: "#/components/responses/Error"
  /me/blocks:
    get:
      operationId: listBlockedUsers
      summary: List the users whom the caller has blocked
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of blocked users, newest first.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                additionalProperties: false
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/BlockedUser"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /me/blocks/{userId}:
    parameters:
      - name: userId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    put:
      operationId: blockUser
      summary: Stop voice, chat, questions and contact requests in both directions
      responses:
        "204":
          description: The user is blocked, and is not told.
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: unblockUser
      summary: Remove the caller's block of a user
      responses:
        "204":
          description: The caller has no block of this user.
        default:
          $ref: "#/components/responses/Error"
  /me/card:
    get:
      operationId: getOwnCard
      summary: Get the editable fields of the user's card
      responses:
        "200":
          $ref: "#/components/responses/CardFields"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: saveOwnCard
      summary: Replace the editable fields of the user's card
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CardFields"
      responses:
        "200":
          $ref: "#/components/responses/CardFields"
        default:
          $ref: "#/components/responses/Error"
  /cards/{userId}:
    parameters:
      - $ref: "#/components/parameters/UserId"
    get:
      operationId: getCard
      summary: Get the card of a contact, a requester or someone in the same session
      responses:
        "200":
          $ref: "#/components/responses/Card"
        default:
          $ref: "#/components/responses/Error"
  /health:
    get:
      operationId: getHealth
      summary: Check that this node is ready
      security: []
      responses:
        "200":
          description: The node accepts requests and reaches the database.
          content:
            application/json:
              schema:
                type: object
                required:
                  - status
                properties:
                  status:
                    type: string
                    enum:
                      - ready
        default:
          $ref: "#/components/responses/Error"
  /contacts:
    get:
      operationId: listContacts
      summary: List or search the user's contacts
      parameters:
        - $ref: "#/components/parameters/Search"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          $ref: "#/components/responses/CardPage"
        default:
          $ref: "#/components/responses/Error"
  /contacts/{userId}:
    parameters:
      - $ref: "#/components/parameters/UserId"
    put:
      operationId: agreeToContactExchange
      summary: Ask someone in the same session to exchange details, or accept their request
      responses:
        "200":
          $ref: "#/components/responses/Card"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: endContactExchange
      summary: Withdraw or decline a request, or remove a contact
      responses:
        "204":
          description: Neither user can read the other's details.
        default:
          $ref: "#/components/responses/Error"
  /contact-requests:
    get:
      operationId: listContactRequests
      summary: List the unanswered requests that the user has received or sent
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          $ref: "#/components/responses/CardPage"
        default:
          $ref: "#/components/responses/Error"
  /contact-counts:
    get:
      operationId: countContacts
      summary: Count the user's contacts and received requests
      responses:
        "200":
          description: The counts.
          content:
            application/json:
              schema:
                type: object
                required:
                  - contactCount
                  - receivedRequestCount
                properties:
                  contactCount:
                    type: integer
                  receivedRequestCount:
                    type: integer
        default:
          $ref: "#/components/responses/Error"
  /content:
    get:
      operationId: listContent
      summary: List content items, newest first
      parameters:
        - name: source
          in: query
          description: Without it, the list has the items of all three sources.
          schema:
            type: string
            enum:
              - mine
              - org
              - public
        - name: type
          in: query
          description: One or more types, separated by commas.
          explode: false
          allowReserved: true
          schema:
            type: array
            items:
              $ref: "#/components/schemas/ContentType"
        - name: state
          in: query
          description: One or more states, separated by commas. Only its owner sees an item that is not ready.
          explode: false
          allowReserved: true
          schema:
            type: array
            items:
              $ref: "#/components/schemas/ContentState"
        - $ref: "#/components/parameters/Search"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of items.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/ContentItem"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createContent
      summary: Create a draft, whose `storageKey` then takes the upload
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - title
                - type
              additionalProperties: false
              properties:
                title:
                  type: string
                type:
                  $ref: "#/components/schemas/ContentType"
                scope:
                  $ref: "#/components/schemas/Scope"
      responses:
        "201":
          $ref: "#/components/responses/ContentItem"
        default:
          $ref: "#/components/responses/Error"
  /content/{contentId}:
    parameters:
      - name: contentId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    get:
      operationId: getContent
      summary: Get an item with current file URLs
      responses:
        "200":
          $ref: "#/components/responses/ContentItem"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateContent
      summary: Rename an item or change its scope
      parameters:
        - $ref: "#/components/parameters/ContentInUseConfirmed"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                title:
                  type: string
                scope:
                  $ref: "#/components/schemas/Scope"
      responses:
        "200":
          $ref: "#/components/responses/ContentItem"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteContent
      summary: Delete an item and its files
      parameters:
        - $ref: "#/components/parameters/ContentInUseConfirmed"
      responses:
        "204":
          description: The item is deleted.
        default:
          $ref: "#/components/responses/Error"
  /me/storage:
    get:
      operationId: getStorageUsage
      summary: Get the user's storage use and quota
      responses:
        "200":
          description: The usage.
          content:
            application/json:
              schema:
                type: object
                required:
                  - usedBytes
                  - quotaBytes
                additionalProperties: false
                properties:
                  usedBytes:
                    type: integer
                  quotaBytes:
                    type: integer
        default:
          $ref: "#/components/responses/Error"
  /deletion-requests:
    post:
      operationId: requestDeletion
      summary: Ask for the caller's data to be deleted
      x-allow-inactive-account: true
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
      responses:
        "201":
          description: The request. Every access token of the caller is revoked.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DeletionRequest"
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: listDeletionRequests
      summary: List deletion requests (admins and operators)
      parameters:
        - $ref: "#/components/parameters/ManagerRole"
        - name: state
          in: query
          schema:
            type: string
            enum:
              - pending
              - done
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of requests, oldest first.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                additionalProperties: false
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/DeletionRequest"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /deletion-requests/{requestId}/complete:
    parameters:
      - $ref: "#/components/parameters/DeletionRequestId"
    post:
      operationId: completeDeletionRequest
      summary: Erase the user's data (admins and operators)
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
      responses:
        "200":
          description: The completed request.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DeletionRequest"
        default:
          $ref: "#/components/responses/Error"
  /me/deletion-request:
    get:
      operationId: getOwnDeletionRequest
      summary: Get the caller's pending request
      x-allow-inactive-account: true
      responses:
        "200":
          description: The request.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DeletionRequest"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: cancelDeletionRequest
      summary: Cancel the caller's pending request
      x-allow-inactive-account: true
      responses:
        "204":
          description: The request is deleted.
        default:
          $ref: "#/components/responses/Error"
  /events/{eventId}/invitations:
    parameters:
      - $ref: "#/components/parameters/EventId"
    post:
      operationId: inviteEventGuests
      summary: Invite up to 200 addresses by email, and at most 500 a day (host)
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - emails
              additionalProperties: false
              properties:
                emails:
                  type: string
                  maxLength: 50000
                  description: Addresses as typed or pasted.
      responses:
        "201":
          description: An address that was already invited gets no second email.
          content:
            application/json:
              schema:
                type: object
                required:
                  - invitedCount
                  - alreadyInvitedCount
                properties:
                  invitedCount:
                    type: integer
                  alreadyInvitedCount:
                    type: integer
        default:
          $ref: "#/components/responses/Error"
  /events/{eventId}/guests:
    parameters:
      - $ref: "#/components/parameters/EventId"
    get:
      operationId: listEventGuests
      summary: List those who are going, then those who are only invited (host)
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of guests.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/EventGuest"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /events/{eventId}/guests/{guestId}:
    parameters:
      - $ref: "#/components/parameters/EventId"
      - name: guestId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    delete:
      operationId: removeEventGuest
      summary: Withdraw a guest's invitation and RSVP (host)
      responses:
        "204":
          description: The guest is removed.
        default:
          $ref: "#/components/responses/Error"
  /events/{eventId}/invite-link:
    parameters:
      - $ref: "#/components/parameters/EventId"
    get:
      operationId: getEventInviteLink
      summary: Get the link to share (host)
      responses:
        "200":
          description: Only a private event has a token, which other calls take as `inviteToken`.
          content:
            application/json:
              schema:
                type: object
                required:
                  - url
                  - token
                properties:
                  url:
                    type: string
                  token:
                    type: string
                    nullable: true
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: resetEventInviteLink
      summary: Replace the link's token (host)
      responses:
        "204":
          description: The previous link no longer works.
        default:
          $ref: "#/components/responses/Error"
  /events/{eventId}/recordings:
    parameters:
      - $ref: "#/components/parameters/EventId"
    get:
      operationId: listEventRecordings
      summary: List the recordings of an event that the user may see
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of recordings, newest first.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/EventRecording"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /events/{eventId}/recordings/{recordingId}/shares:
    parameters:
      - $ref: "#/components/parameters/EventId"
      - $ref: "#/components/parameters/RecordingId"
    post:
      operationId: shareRecordingWithAttendees
      summary: Share a recording with everyone who attended the event (host)
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                sharePrivateItems:
                  type: boolean
                  description: Required, by `confirmation_required`, when it shows the host's private items.
      responses:
        "200":
          description: The number of attendees who gained it.
          content:
            application/json:
              schema:
                type: object
                required:
                  - addedCount
                properties:
                  addedCount:
                    type: integer
        default:
          $ref: "#/components/responses/Error"
  /events/{eventId}/report:
    parameters:
      - $ref: "#/components/parameters/EventId"
    get:
      operationId: getEventReport
      summary: Get an event's attendance, poll results and questions (host)
      responses:
        "200":
          description: The report so far.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EventReport"
        default:
          $ref: "#/components/responses/Error"
  /events/{eventId}/attendance.csv:
    parameters:
      - $ref: "#/components/parameters/EventId"
    get:
      operationId: getAttendanceCsv
      summary: Download one row for each attendee, with their minutes (host)
      responses:
        "200":
          description: UTF-8 with a byte order mark. Times are in the event's time zone.
          content:
            text/csv:
              schema:
                type: string
        default:
          $ref: "#/components/responses/Error"
  /events:
    get:
      operationId: listEvents
      summary: List the live and upcoming events that the user may see, soonest first
      parameters:
        - name: filter
          in: query
          description: "`mine` is `going` and `hosting` together. `past` lists the ended events of `mine`,
            latest first."
          schema:
            type: string
            enum:
              - all
              - going
              - hosting
              - mine
              - past
            default: all
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of events. Cancelled events are not listed.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Event"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createEvent
      summary: Schedule an event and create its session (plus and enterprise)
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - title
                - kind
                - startsAt
                - endsAt
                - locationId
                - visibility
              additionalProperties: false
              properties:
                title:
                  type: string
                  maxLength: 400
                  description: 1 to 80 characters.
                description:
                  type: string
                  maxLength: 10000
                  description: At most 2000 characters.
                kind:
                  $ref: "#/components/schemas/EventKind"
                startsAt:
                  $ref: "#/components/schemas/Timestamp"
                endsAt:
                  $ref: "#/components/schemas/Timestamp"
                timeZone:
                  $ref: "#/components/schemas/TimeZone"
                locationId:
                  $ref: "#/components/schemas/Id"
                visibility:
                  $ref: "#/components/schemas/Scope"
                capacity:
                  type: integer
                  minimum: 1
                  maximum: 99
                  description: Excludes the host.
      responses:
        "201":
          $ref: "#/components/responses/Event"
        default:
          $ref: "#/components/responses/Error"
  /events/{eventId}:
    parameters:
      - $ref: "#/components/parameters/EventId"
    get:
      operationId: getEvent
      summary: Get an event in any state
      parameters:
        - $ref: "#/components/parameters/EventInviteToken"
      responses:
        "200":
          $ref: "#/components/responses/Event"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateEvent
      summary: Change an upcoming or live event, and update its guests' calendars (host)
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              minProperties: 1
              additionalProperties: false
              properties:
                title:
                  type: string
                  maxLength: 400
                  description: 1 to 80 characters.
                description:
                  type: string
                  maxLength: 10000
                  description: At most 2000 characters.
                kind:
                  $ref: "#/components/schemas/EventKind"
                startsAt:
                  $ref: "#/components/schemas/Timestamp"
                endsAt:
                  $ref: "#/components/schemas/Timestamp"
                timeZone:
                  $ref: "#/components/schemas/TimeZone"
                locationId:
                  $ref: "#/components/schemas/Id"
                visibility:
                  $ref: "#/components/schemas/Scope"
                capacity:
                  type: integer
                  minimum: 1
                  maximum: 99
                  description: Excludes the host.
      responses:
        "200":
          $ref: "#/components/responses/Event"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: cancelEvent
      summary: Cancel an event, close its session and tell its guests (host)
      responses:
        "204":
          description: The event is cancelled.
        default:
          $ref: "#/components/responses/Error"
  /events/{eventId}/next-occurrence:
    parameters:
      - $ref: "#/components/parameters/EventId"
    get:
      operationId: getNextEventOccurrence
      summary: Get the default period of a duplicate (host)
      responses:
        "200":
          description: The next future week's period, at the same wall-clock time in `timeZone`.
          content:
            application/json:
              schema:
                type: object
                required:
                  - startsAt
                  - endsAt
                properties:
                  startsAt:
                    $ref: "#/components/schemas/Timestamp"
                  endsAt:
                    $ref: "#/components/schemas/Timestamp"
        default:
          $ref: "#/components/responses/Error"
  /events/{eventId}/join:
    parameters:
      - $ref: "#/components/parameters/EventId"
    post:
      operationId: joinEvent
      summary: Reserve capacity in an event's session
      description: Hosts can join at any time. Others get `event_not_live` outside the entry window, and
        `session_full` when they have no RSVP and the RSVPs hold the remaining capacity.
      requestBody:
        $ref: "#/components/requestBodies/Join"
      responses:
        "200":
          $ref: "#/components/responses/JoinResult"
        default:
          $ref: "#/components/responses/Error"
  /event/{eventId}:
    parameters:
      - $ref: "#/components/parameters/EventId"
    get:
      operationId: getEventPage
      x-eov-allow-unknown-query-parameters: true
      summary: The page that an event's link opens in a browser
      security: []
      parameters:
        - $ref: "#/components/parameters/EventInviteToken"
      responses:
        "200":
          description: A page with a deep link to the app.
          content:
            text/html:
              schema:
                type: string
        default:
          $ref: "#/components/responses/Error"
  /files/{kind}/{resourceId}/{fileName}:
    get:
      operationId: getFile
      summary: Download a file by a signed URL that another operation returned
      description: Supports one byte range. The viewer's access is checked on every request.
      security: []
      parameters:
        - name: kind
          in: path
          required: true
          schema:
            type: string
        - name: resourceId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/Id"
        - name: fileName
          in: path
          required: true
          schema:
            type: string
        - name: viewer
          in: query
          required: true
          schema:
            type: string
        - name: expires
          in: query
          required: true
          schema:
            type: integer
        - name: signature
          in: query
          required: true
          schema:
            type: string
      responses:
        "200":
          description: The file.
          content:
            "*/*":
              schema:
                type: string
                format: binary
        "206":
          description: The requested range.
          content:
            "*/*":
              schema:
                type: string
                format: binary
        "304":
          description: The cached copy is current.
        "416":
          description: The range starts after the end of the file.
        default:
          $ref: "#/components/responses/Error"
  /flags:
    get:
      operationId: getFlags
      summary: Get the feature flags
      responses:
        "200":
          description: The state of each flag.
          content:
            application/json:
              schema:
                type: object
                required:
                  - apartment
                properties:
                  apartment:
                    type: boolean
        default:
          $ref: "#/components/responses/Error"
  /sessions/{sessionId}/invites:
    parameters:
      - $ref: "#/components/parameters/SessionId"
    post:
      operationId: createInvite
      summary: Create an invite link that lasts seven days (hosts)
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
      responses:
        "201":
          description: The invite. Its token is not stored and cannot be read again.
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - createdAt
                  - expiresAt
                  - token
                  - url
                properties:
                  id:
                    $ref: "#/components/schemas/Id"
                  createdAt:
                    $ref: "#/components/schemas/Timestamp"
                  expiresAt:
                    $ref: "#/components/schemas/Timestamp"
                  token:
                    type: string
                  url:
                    type: string
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: listInvites
      summary: List the invite links that still work (hosts)
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of invites, newest first.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - createdAt
                        - expiresAt
                      additionalProperties: false
                      properties:
                        id:
                          $ref: "#/components/schemas/Id"
                        createdAt:
                          $ref: "#/components/schemas/Timestamp"
                        expiresAt:
                          $ref: "#/components/schemas/Timestamp"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /sessions/{sessionId}/invites/{inviteId}:
    parameters:
      - $ref: "#/components/parameters/SessionId"
      - name: inviteId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    delete:
      operationId: revokeInvite
      summary: Revoke an invite link (hosts)
      responses:
        "204":
          description: The link no longer works.
        default:
          $ref: "#/components/responses/Error"
  /invites/{token}:
    parameters:
      - $ref: "#/components/parameters/InviteToken"
    get:
      operationId: resolveInvite
      summary: Get the session that an invite is for
      responses:
        "200":
          description: Join this session with the token as `inviteToken`.
          content:
            application/json:
              schema:
                type: object
                required:
                  - session
                properties:
                  session:
                    $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
  /invite/{token}:
    parameters:
      - $ref: "#/components/parameters/InviteToken"
    get:
      operationId: getInvitePage
      x-eov-allow-unknown-query-parameters: true
      summary: The page that an invite link opens in a browser
      security: []
      responses:
        "200":
          description: A page with a deep link to the app.
          content:
            text/html:
              schema:
                type: string
        default:
          $ref: "#/components/responses/Error"
  /location-drafts:
    get:
      operationId: listLocationDrafts
      summary: List the user's own locations and, for an admin, their organisation's
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of locations, newest first.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/LocationDraft"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /locations:
    post:
      operationId: createLocation
      summary: Create an unpublished location from a template
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - name
                - templateId
              additionalProperties: false
              properties:
                name:
                  type: string
                templateId:
                  $ref: "#/components/schemas/TemplateId"
                scope:
                  $ref: "#/components/schemas/Scope"
                brandColor:
                  $ref: "#/components/schemas/BrandColor"
                logoContentId:
                  type: string
                  format: uuid
                  nullable: true
      responses:
        "201":
          description: The draft location. Its scope is private by default.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LocationDraft"
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: listLocations
      summary: List the four plazas, then the published locations that the user may see
      parameters:
        - name: kind
          in: query
          schema:
            type: string
            enum:
              - plaza
              - client
        - $ref: "#/components/parameters/Search"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of locations.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Location"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /locations/{locationId}:
    delete:
      operationId: deleteLocation
      summary: Delete a location, and end its sessions and events
      parameters:
        - name: confirmed
          in: query
          description: Without it, a location that is in use returns 409 `in_use` with `details.usedIn`.
          schema:
            type: boolean
            default: false
      responses:
        "204":
          description: The location is deleted.
        default:
          $ref: "#/components/responses/Error"
    parameters:
      - $ref: "#/components/parameters/LocationId"
    get:
      operationId: getLocation
      summary: Get a published location
      responses:
        "200":
          description: The location.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Location"
        default:
          $ref: "#/components/responses/Error"
  /locations/{locationId}/draft:
    parameters:
      - $ref: "#/components/parameters/LocationId"
    get:
      operationId: getLocationDraft
      summary: Get a draft with its document, as its owner or their admin
      responses:
        "200":
          description: The draft.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LocationDraft"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: saveLocationDraft
      summary: Replace the document of a draft
      description: Returns 409 `stale_version` unless `revision` is the stored one.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - revision
                - document
              additionalProperties: false
              properties:
                revision:
                  $ref: "#/components/schemas/DraftRevision"
                document:
                  $ref: "#/components/schemas/DraftDocument"
      responses:
        "200":
          description: The new revision.
          content:
            application/json:
              schema:
                type: object
                required:
                  - revision
                properties:
                  revision:
                    $ref: "#/components/schemas/DraftRevision"
        default:
          $ref: "#/components/responses/Error"
  /locations/{locationId}/draft/cover:
    parameters:
      - $ref: "#/components/parameters/LocationId"
    put:
      operationId: saveLocationCover
      summary: Set the cover that the next version gets
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                file:
                  type: string
                  format: binary
                  description: A JPEG of at most 5 MB.
      responses:
        "204":
          description: The cover is stored.
        default:
          $ref: "#/components/responses/Error"
  /locations/{locationId}/publish:
    parameters:
      - $ref: "#/components/parameters/LocationId"
    post:
      operationId: publishLocation
      summary: Publish the draft as the location's next version
      description: "A refusal has `details`: `problems` for 400 `invalid_request`, `heaviestItems` for 409
        `budget_exceeded`, `narrowerItems` for 409 `conflict`, and `usedIn` for 409 `in_use`."
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                scope:
                  $ref: "#/components/schemas/Scope"
                revision:
                  $ref: "#/components/schemas/DraftRevision"
                confirmed:
                  type: boolean
                  description: Ends the sessions and events that the new scope does not allow.
      responses:
        "200":
          description: The published location.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Location"
        default:
          $ref: "#/components/responses/Error"
  /locations/{locationId}/images/{fileName}:
    get:
      operationId: getLocationImage
      summary: Download the cover or logo of a location
      description: Unless the location is public, the request needs the bearer token of a user with access.
      security: []
      parameters:
        - $ref: "#/components/parameters/LocationId"
        - name: fileName
          in: path
          required: true
          schema:
            type: string
      responses:
        "200":
          description: The image.
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
            image/png:
              schema:
                type: string
                format: binary
        "304":
          description: The cached copy is current.
        default:
          $ref: "#/components/responses/Error"
  /location-templates:
    get:
      operationId: listLocationTemplates
      summary: List the scenes that a new location can start from
      responses:
        "200":
          description: Every template, on one page.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/LocationTemplate"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /location-templates/{templateId}:
    get:
      operationId: getLocationTemplate
      summary: Get a template with its scene and layout
      parameters:
        - name: templateId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/TemplateId"
      responses:
        "200":
          description: The template.
          content:
            application/json:
              schema:
                allOf:
                  - $ref: "#/components/schemas/LocationTemplate"
                  - type: object
                    required:
                      - sceneUrl
                      - sceneSizeBytes
                      - layout
                    properties:
                      sceneUrl:
                        type: string
                      sceneSizeBytes:
                        type: integer
                      layout:
                        type: object
                        additionalProperties: true
        default:
          $ref: "#/components/responses/Error"
  /notifications:
    get:
      operationId: listNotifications
      summary: List the user's notifications of the last 90 days
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of notifications, newest first.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Notification"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /notifications/unread-count:
    get:
      operationId: countUnreadNotifications
      summary: Count the user's unread notifications
      responses:
        "200":
          description: The count.
          content:
            application/json:
              schema:
                type: object
                required:
                  - unreadCount
                properties:
                  unreadCount:
                    type: integer
        default:
          $ref: "#/components/responses/Error"
  /notifications/read:
    post:
      operationId: readNotifications
      summary: Mark the notifications in `ids` as read, or all of them without `ids`
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                ids:
                  type: array
                  maxItems: 100
                  items:
                    $ref: "#/components/schemas/Id"
      responses:
        "204":
          description: The notifications are read.
        default:
          $ref: "#/components/responses/Error"
  /organisation/invitations:
    post:
      operationId: inviteOrganisationMembers
      summary: Invite people by email (admins)
      description: Inviting an address again renews its invitation. Members are skipped.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - emails
                - tier
              additionalProperties: false
              properties:
                emails:
                  type: string
                  maxLength: 100000
                  description: Pasted text with up to 200 addresses.
                tier:
                  $ref: "#/components/schemas/Tier"
      responses:
        "201":
          description: The invitations are stored and their emails are queued.
          content:
            application/json:
              schema:
                type: object
                required:
                  - invitedCount
                  - existingMemberCount
                additionalProperties: false
                properties:
                  invitedCount:
                    type: integer
                  existingMemberCount:
                    type: integer
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: listSentOrganisationInvitations
      summary: List the unanswered invitations (admins)
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of invitations by address.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                additionalProperties: false
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/OrganisationInvitation"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /organisation/invitations/{invitationId}:
    parameters:
      - $ref: "#/components/parameters/OrganisationInvitationId"
    delete:
      operationId: withdrawOrganisationInvitation
      summary: Withdraw an invitation (admins)
      responses:
        "204":
          description: The invitation is deleted.
        default:
          $ref: "#/components/responses/Error"
  /me/invitations:
    get:
      operationId: listReceivedOrganisationInvitations
      summary: List the invitations to the caller's address
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of invitations.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                additionalProperties: false
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/OrganisationInvitation"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /me/invitations/{invitationId}:
    parameters:
      - $ref: "#/components/parameters/OrganisationInvitationId"
    delete:
      operationId: declineOrganisationInvitation
      summary: Decline an invitation
      responses:
        "204":
          description: The invitation is deleted.
        default:
          $ref: "#/components/responses/Error"
  /me/invitations/{invitationId}/accept:
    parameters:
      - $ref: "#/components/parameters/OrganisationInvitationId"
    post:
      operationId: acceptOrganisationInvitation
      summary: Accept an invitation
      description: A member of another organisation gets 409.
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
      responses:
        "204":
          description: The caller is a member on the invitation's tier.
        default:
          $ref: "#/components/responses/Error"
  /organisation-invitation:
    get:
      operationId: getOrganisationInvitationPage
      summary: The page that an invitation email opens in a browser
      security: []
      responses:
        "200":
          description: A page with a deep link to Profile.
          content:
            text/html:
              schema:
                type: string
        default:
          $ref: "#/components/responses/Error"
  /organisation/storage:
    get:
      operationId: getOrganisationStorage
      summary: Get the storage that the members' uploads use (admins)
      responses:
        "200":
          description: The totals of all members, and the 20 members who use the most.
          content:
            application/json:
              schema:
                type: object
                required:
                  - usedBytes
                  - sharedBytes
                  - quotaBytes
                  - largestOwners
                additionalProperties: false
                properties:
                  usedBytes:
                    type: integer
                  sharedBytes:
                    type: integer
                    description: The part in org-scoped items.
                  quotaBytes:
                    type: integer
                  largestOwners:
                    type: array
                    items:
                      type: object
                      required:
                        - user
                        - usedBytes
                      additionalProperties: false
                      properties:
                        user:
                          $ref: "#/components/schemas/AccountSummary"
                        usedBytes:
                          type: integer
        default:
          $ref: "#/components/responses/Error"
  /administration/summary:
    get:
      operationId: getAdministrationSummary
      summary: Count members and waiting requests (admins and operators)
      parameters:
        - $ref: "#/components/parameters/ManagerRole"
      responses:
        "200":
          description: The counts.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AdministrationSummary"
        default:
          $ref: "#/components/responses/Error"
  /organisation/members:
    get:
      operationId: listOrganisationMembers
      summary: List or search the members (admins)
      parameters:
        - $ref: "#/components/parameters/Search"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of members by name.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                additionalProperties: false
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/OrganisationMember"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /organisation/members/{userId}:
    parameters:
      - $ref: "#/components/parameters/UserId"
    patch:
      operationId: updateOrganisationMember
      summary: Set a member's tier or admin role (admins)
      description: The tier cannot exceed the plan. Demoting the last admin returns 409.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              minProperties: 1
              additionalProperties: false
              properties:
                tier:
                  $ref: "#/components/schemas/Tier"
                isOrgAdmin:
                  type: boolean
      responses:
        "200":
          description: The member.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OrganisationMember"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: removeOrganisationMember
      summary: Remove a member (admins)
      description: What the member shared with the organisation passes to the caller.
      responses:
        "204":
          description: The user is on the free tier with no organisation.
        default:
          $ref: "#/components/responses/Error"
  /me/organisation:
    delete:
      operationId: leaveOrganisation
      summary: Leave the organisation
      description: What the caller shared with it passes to its longest-serving admin.
      responses:
        "204":
          description: The caller is on the free tier with no organisation.
        default:
          $ref: "#/components/responses/Error"
  /props:
    get:
      operationId: listProps
      summary: List the prop kit
      responses:
        "200":
          description: Every prop, on one page.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Prop"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /assets/props/{fileName}:
    get:
      operationId: getPropFile
      summary: Download the model or thumbnail of a prop
      security: []
      parameters:
        - name: fileName
          in: path
          required: true
          schema:
            type: string
            pattern: ^\w+\.(glb|png)$
        - $ref: "#/components/parameters/AssetVersion"
      responses:
        "200":
          description: The file.
          content:
            model/gltf-binary:
              schema:
                type: string
                format: binary
            image/png:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
  /recordings/{recordingId}/shares:
    parameters:
      - $ref: "#/components/parameters/RecordingId"
    get:
      operationId: listRecordingShares
      summary: List whom the host has shared a recording with, newest first
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of shares.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/RecordingShare"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: shareRecording
      summary: Share a ready recording by email address
      description: The response is the same whether or not an address has an account.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - emails
              additionalProperties: false
              properties:
                emails:
                  type: string
                  description: Up to 200 addresses as typed or pasted.
                sharePrivateItems:
                  $ref: "#/components/schemas/SharePrivateItems"
      responses:
        "200":
          description: The number of addresses that did not already have a share.
          content:
            application/json:
              schema:
                type: object
                required:
                  - addedCount
                additionalProperties: false
                properties:
                  addedCount:
                    type: integer
        default:
          $ref: "#/components/responses/Error"
  /recordings/{recordingId}/shares/{shareId}:
    parameters:
      - $ref: "#/components/parameters/RecordingId"
      - name: shareId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    delete:
      operationId: revokeRecordingShare
      summary: Stop sharing a recording with one recipient
      responses:
        "204":
          description: The share no longer exists.
        default:
          $ref: "#/components/responses/Error"
  /recording/{recordingId}:
    parameters:
      - $ref: "#/components/parameters/RecordingId"
    get:
      operationId: getRecordingPage
      x-eov-allow-unknown-query-parameters: true
      summary: The page that a recording's link opens in a browser
      security: []
      responses:
        "200":
          description: A page with a deep link to the app.
          content:
            text/html:
              schema:
                type: string
        default:
          $ref: "#/components/responses/Error"
  /recordings:
    get:
      operationId: listRecordings
      summary: List the recordings that the user hosts or may watch, newest first
      parameters:
        - name: source
          in: query
          description: One or more sources, separated by commas. The default is all four. Only `mine` has the
            user's own recordings.
          explode: false
          allowReserved: true
          schema:
            type: array
            minItems: 1
            uniqueItems: true
            items:
              type: string
              enum:
                - mine
                - received
                - org
                - public
        - name: sessionId
          in: query
          schema:
            $ref: "#/components/schemas/Id"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of recordings.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Recording"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /recordings/{recordingId}:
    parameters:
      - $ref: "#/components/parameters/RecordingId"
    get:
      operationId: getRecording
      summary: Get a recording
      responses:
        "200":
          $ref: "#/components/responses/Recording"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateRecording
      summary: Rename a recording, or change the scope of a ready one
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                title:
                  type: string
                scope:
                  $ref: "#/components/schemas/Scope"
                sharePrivateItems:
                  $ref: "#/components/schemas/SharePrivateItems"
      responses:
        "200":
          $ref: "#/components/responses/Recording"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteRecording
      summary: Delete a ready or failed recording and its files
      responses:
        "204":
          description: The recording is deleted.
        default:
          $ref: "#/components/responses/Error"
  /recordings/{recordingId}/retry:
    parameters:
      - $ref: "#/components/parameters/RecordingId"
    post:
      operationId: retryRecording
      summary: Process the saved part of a failed recording again
      responses:
        "200":
          $ref: "#/components/responses/Recording"
        default:
          $ref: "#/components/responses/Error"
  /recordings/{recordingId}/manifest:
    parameters:
      - $ref: "#/components/parameters/RecordingId"
    get:
      operationId: getRecordingManifest
      summary: Get the manifest of a ready recording, with current scene and track URLs
      responses:
        "200":
          description: The manifest, as docs/recording-format.md defines it.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RecordingManifest"
        default:
          $ref: "#/components/responses/Error"
  /recordings/{recordingId}/chunks/{chunkIndex}:
    parameters:
      - $ref: "#/components/parameters/RecordingId"
      - name: chunkIndex
        in: path
        required: true
        schema:
          type: integer
          minimum: 0
    get:
      operationId: getRecordingChunk
      summary: Get one timeline chunk of a ready recording
      responses:
        "200":
          description: The chunk, as docs/recording-format.md defines it.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RecordingChunk"
        default:
          $ref: "#/components/responses/Error"
  /reports:
    post:
      operationId: createReport
      summary: Report a user, message, content item or AI reply that the caller can see
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - kind
                - targetId
                - reason
              additionalProperties: false
              properties:
                kind:
                  $ref: "#/components/schemas/ReportKind"
                targetId:
                  $ref: "#/components/schemas/Id"
                reason:
                  $ref: "#/components/schemas/ReportReason"
                note:
                  type: string
                  description: At most 500 characters.
      responses:
        "204":
          description: The report is queued. A repeated report updates the open one.
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: listReports
      summary: List the open reports that the caller handles (admins and operators)
      parameters:
        - $ref: "#/components/parameters/ManagerRole"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of reports, oldest first.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                additionalProperties: false
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Report"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /reports/{reportId}/resolve:
    parameters:
      - name: reportId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    post:
      operationId: resolveReport
      summary: Close a report (admins and operators)
      description: "`remove` deletes the message or content item. `suspend` does that too, and suspends
        the reported user. Both close the target's other reports."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - action
              additionalProperties: false
              properties:
                action:
                  type: string
                  enum:
                    - dismiss
                    - remove
                    - suspend
      responses:
        "204":
          description: The report and its evidence are deleted.
        default:
          $ref: "#/components/responses/Error"
  /events/{eventId}/rsvp:
    parameters:
      - $ref: "#/components/parameters/EventId"
    post:
      operationId: createRsvp
      summary: Hold capacity at an event and receive a calendar invitation
      description: Returns `event_full` when no capacity is left. A repeated RSVP changes nothing.
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                inviteToken:
                  type: string
                  maxLength: 200
                timeZone:
                  $ref: "#/components/schemas/TimeZone"
      responses:
        "200":
          $ref: "#/components/responses/Event"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: cancelRsvp
      summary: Cancel an RSVP and its calendar invitation
      responses:
        "204":
          description: The user has no RSVP.
        default:
          $ref: "#/components/responses/Error"
  /assets/scenes/{sceneId}/{fileName}:
    get:
      operationId: getSceneFile
      summary: Download the model or cover of a stock scene
      security: []
      parameters:
        - name: sceneId
          in: path
          required: true
          schema:
            type: string
        - name: fileName
          in: path
          required: true
          schema:
            type: string
            enum:
              - scene.glb
              - cover.jpg
        - $ref: "#/components/parameters/AssetVersion"
      responses:
        "200":
          description: The file.
          content:
            model/gltf-binary:
              schema:
                type: string
                format: binary
            image/jpeg:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
  /sessions:
    get:
      operationId: listLiveSessions
      summary: List the open hosted sessions that the user may see
      parameters:
        - $ref: "#/components/parameters/Search"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          $ref: "#/components/responses/SessionPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createSession
      summary: Create a session (plus and enterprise)
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - title
                - locationId
                - visibility
              additionalProperties: false
              properties:
                title:
                  type: string
                  maxLength: 400
                  description: 1 to 80 characters.
                locationId:
                  $ref: "#/components/schemas/Id"
                visibility:
                  $ref: "#/components/schemas/Visibility"
                password:
                  type: string
                  maxLength: 400
                  description: 4 to 128 characters.
                maxParticipants:
                  type: integer
                  minimum: 2
                  maximum: 100
                persistent:
                  type: boolean
                allowNonHostLocation:
                  type: boolean
                allowNonHostContent:
                  type: boolean
      responses:
        "201":
          $ref: "#/components/responses/Session"
        default:
          $ref: "#/components/responses/Error"
  /me/sessions:
    get:
      operationId: listUserSessions
      summary: List the sessions that the user hosts, and the persistent ones that they have joined
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          $ref: "#/components/responses/SessionPage"
        default:
          $ref: "#/components/responses/Error"
  /sessions/{sessionId}:
    parameters:
      - $ref: "#/components/parameters/SessionId"
    get:
      operationId: getSession
      summary: Get a session that is not closed
      responses:
        "200":
          $ref: "#/components/responses/Session"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateSession
      summary: Change the settings or the location
      description: A participant who is not the host may send `locationId` alone, when
        `allowNonHostLocation` is true or they are a co-host.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              minProperties: 1
              additionalProperties: false
              properties:
                title:
                  type: string
                  maxLength: 400
                  description: 1 to 80 characters.
                locationId:
                  $ref: "#/components/schemas/Id"
                visibility:
                  $ref: "#/components/schemas/Visibility"
                password:
                  type: string
                  maxLength: 400
                  description: 4 to 128 characters.
                maxParticipants:
                  type: integer
                  minimum: 2
                  maximum: 100
                persistent:
                  type: boolean
                allowNonHostLocation:
                  type: boolean
                allowNonHostContent:
                  type: boolean
      responses:
        "200":
          $ref: "#/components/responses/Session"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: endSession
      summary: Close a session for everyone (host)
      responses:
        "204":
          description: The session is closed.
        default:
          $ref: "#/components/responses/Error"
  /sessions/{sessionId}/join:
    parameters:
      - $ref: "#/components/parameters/SessionId"
    post:
      operationId: joinSession
      summary: Check access and reserve capacity for 30 seconds
      description: The third wrong password returns `wrong_password` with `retryAfterSeconds`. Until then
        every password returns `rate_limited`. A user who resumes a dropped connection needs no
        password.
      requestBody:
        $ref: "#/components/requestBodies/Join"
      responses:
        "200":
          $ref: "#/components/responses/JoinResult"
        default:
          $ref: "#/components/responses/Error"
  /locations/{locationId}/join:
    parameters:
      - $ref: "#/components/parameters/LocationId"
    post:
      operationId: joinLocation
      summary: Reserve capacity in a hostless session of a location
      requestBody:
        $ref: "#/components/requestBodies/Join"
      responses:
        "200":
          $ref: "#/components/responses/JoinResult"
        default:
          $ref: "#/components/responses/Error"
  /sign-image:
    get:
      operationId: getSignImage
      summary: Render text as a texture for a sign or an idle screen
      parameters:
        - name: style
          in: query
          required: true
          description: "`title` is text in `color` on a transparent background. `label` is white text on a
            plate of `color`. `screen` is a title card tinted with `color`."
          schema:
            type: string
            enum:
              - title
              - label
              - screen
        - name: text
          in: query
          required: true
          allowReserved: true
          schema:
            type: string
            maxLength: 200
        - name: caption
          in: query
          allowReserved: true
          allowEmptyValue: true
          schema:
            type: string
            maxLength: 200
        - name: color
          in: query
          allowReserved: true
          schema:
            type: string
            pattern: ^#[0-9A-Fa-f]{6}$
            default: "#4900FF"
        - name: aspectRatio
          in: query
          required: true
          description: Width divided by height.
          schema:
            type: number
            minimum: 0.25
            maximum: 24
      responses:
        "200":
          description: An image whose long edge is 1024 pixels.
          content:
            image/png:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
  /auth/sso/start:
    post:
      operationId: startSso
      summary: Start a sign-in at the identity provider of an address's domain
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - email
                - codeChallenge
              additionalProperties: false
              properties:
                email:
                  type: string
                  maxLength: 400
                codeChallenge:
                  type: string
                  pattern: ^[A-Za-z0-9_-]{43}$
                  description: The base64url SHA-256 hash of `codeVerifier`.
                redirectUrl:
                  type: string
                  maxLength: 400
                  description: "`rotunda://sso` (the default), or a URL in the `SSO_REDIRECT_URLS` setting."
      responses:
        "200":
          description: The URL to open in a browser.
          content:
            application/json:
              schema:
                type: object
                required:
                  - authorizationUrl
                additionalProperties: false
                properties:
                  authorizationUrl:
                    type: string
        default:
          $ref: "#/components/responses/Error"
  /auth/sso/callback:
    get:
      operationId: handleSsoCallback
      summary: The redirect URI to register at an identity provider
      description: It also accepts the provider's other response parameters.
      security: []
      x-eov-allow-unknown-query-parameters: true
      parameters:
        - name: state
          in: query
          schema:
            type: string
            maxLength: 200
      responses:
        "302":
          description: Redirects to the app with a `code` or an `error` parameter.
        "400":
          description: The `state` is unknown or was already used.
          content:
            text/html:
              schema:
                type: string
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
        default:
          $ref: "#/components/responses/Error"
  /auth/sso/verify:
    post:
      operationId: verifySsoCode
      summary: Exchange the deep link's single-use code for an access token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - code
                - codeVerifier
              additionalProperties: false
              properties:
                code:
                  type: string
                  maxLength: 200
                codeVerifier:
                  type: string
                  minLength: 43
                  maxLength: 128
      responses:
        "200":
          description: The user is signed in for seven days.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SignInResult"
        default:
          $ref: "#/components/responses/Error"
  /suspensions:
    get:
      operationId: listSuspensions
      summary: List the suspensions that the caller can lift (admins and operators)
      parameters:
        - $ref: "#/components/parameters/ManagerRole"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of suspensions, newest first.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                additionalProperties: false
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Suspension"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /suspensions/{userId}:
    parameters:
      - name: userId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    put:
      operationId: suspendMember
      summary: Suspend a member of the caller's organisation (admins)
      responses:
        "204":
          description: The member is suspended and disconnected.
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: liftSuspension
      summary: Lift a suspension (admins and operators)
      description: An admin cannot lift an operator's suspension.
      responses:
        "204":
          description: The account is active again.
        default:
          $ref: "#/components/responses/Error"
  /upgrade-requests:
    post:
      operationId: requestUpgrade
      summary: Ask the caller's admins, or the operators, for a higher tier
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
      responses:
        "201":
          description: The pending request. A user has at most one.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UpgradeRequest"
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: listUpgradeRequests
      summary: List the pending requests (admins and operators)
      parameters:
        - $ref: "#/components/parameters/ManagerRole"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of requests, oldest first.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                additionalProperties: false
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/UpgradeRequest"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /upgrade-requests/{requestId}/approve:
    parameters:
      - $ref: "#/components/parameters/UpgradeRequestId"
    post:
      operationId: approveUpgradeRequest
      summary: Grant a tier (admins and operators)
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - tier
              additionalProperties: false
              properties:
                tier:
                  type: string
                  enum:
                    - plus
                    - enterprise
      responses:
        "204":
          description: The user has the tier.
        default:
          $ref: "#/components/responses/Error"
  /upgrade-requests/{requestId}/decline:
    parameters:
      - $ref: "#/components/parameters/UpgradeRequestId"
    post:
      operationId: declineUpgradeRequest
      summary: Decline a request (admins and operators)
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
      responses:
        "204":
          description: The request is deleted.
        default:
          $ref: "#/components/responses/Error"
  /uploads/{storageKey}:
    put:
      operationId: uploadFile
      summary: Upload the file of a draft or failed content item, and start its conversion
      description: At most 200 MB. The item takes the type that the file's bytes have.
      parameters:
        - name: storageKey
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/Id"
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                file:
                  type: string
                  format: binary
      responses:
        "200":
          $ref: "#/components/responses/ContentItem"
        default:
          $ref: "#/components/responses/Error"
  /me:
    get:
      operationId: getCurrentUser
      summary: Get the signed-in user
      x-allow-inactive-account: true
      responses:
        "200":
          $ref: "#/components/responses/User"
        default:
          $ref: "#/components/responses/Error"
  /me/avatar:
    put:
      operationId: saveAvatar
      summary: Save the display name and avatar
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - displayName
                - bodyPreset
                - skinTone
                - outfitId
              additionalProperties: false
              properties:
                id:
                  type: string
                  description: Ignored, so that an Avatar can be sent back.
                userId:
                  type: string
                  description: Ignored, like id.
                displayName:
                  type: string
                  maxLength: 200
                  description: 2 to 32 characters.
                bodyPreset:
                  $ref: "#/components/schemas/BodyPreset"
                skinTone:
                  $ref: "#/components/schemas/SkinTone"
                hairColor:
                  $ref: "#/components/schemas/HairColor"
                outfitId:
                  $ref: "#/components/schemas/OutfitId"
                outfitColor:
                  $ref: "#/components/schemas/OutfitColor"
      responses:
        "200":
          $ref: "#/components/responses/User"
        default:
          $ref: "#/components/responses/Error"
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
  parameters:
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema:
        type: string
        maxLength: 1000
    Limit:
      name: limit
      in: query
      schema:
        type: integer
        minimum: 1
        maximum: 100
        default: 30
    Search:
      name: search
      in: query
      allowEmptyValue: true
      allowReserved: true
      schema:
        type: string
        maxLength: 100
    ContentInUseConfirmed:
      name: confirmed
      in: query
      description: Without it, deleting or narrowing an item that is in use returns 409 `in_use` with
        `details.usedIn`.
      schema:
        type: boolean
        default: false
    DeletionRequestId:
      name: requestId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Id"
    EventId:
      name: eventId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Id"
    EventInviteToken:
      name: inviteToken
      in: query
      schema:
        type: string
        pattern: ^[A-Za-z0-9_-]{1,200}$
    InviteToken:
      name: token
      in: path
      required: true
      schema:
        type: string
        pattern: ^[A-Za-z0-9_-]{1,200}$
    LocationId:
      name: locationId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Id"
    OrganisationInvitationId:
      name: invitationId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Id"
    ManagerRole:
      name: role
      in: query
      description: "`admin` selects the caller's organisation, and `operator` the users without one. The
        default is `admin` for an organisation admin."
      schema:
        type: string
        enum:
          - admin
          - operator
    RecordingId:
      name: recordingId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Id"
    AssetVersion:
      name: version
      in: query
      description: A content hash that makes the URL cacheable.
      schema:
        type: string
    SessionId:
      name: sessionId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Id"
    UpgradeRequestId:
      name: requestId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Id"
    UserId:
      name: userId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Id"
  responses:
    Error:
      description: The request was refused.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"
    CardFields:
      description: The stored fields. An unset field is an empty string.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/CardFields"
    Card:
      description: The card as the caller may see it.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Card"
    CardPage:
      description: A page of cards, newest first.
      content:
        application/json:
          schema:
            type: object
            required:
              - items
              - nextCursor
            properties:
              items:
                type: array
                items:
                  $ref: "#/components/schemas/Card"
              nextCursor:
                $ref: "#/components/schemas/NextCursor"
    ContentItem:
      description: The item.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/ContentItem"
    Event:
      description: The event.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Event"
    Recording:
      description: The recording.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Recording"
    Session:
      description: The session.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Session"
    SessionPage:
      description: A page of sessions, newest first.
      content:
        application/json:
          schema:
            type: object
            required:
              - items
              - nextCursor
            properties:
              items:
                type: array
                items:
                  $ref: "#/components/schemas/Session"
              nextCursor:
                $ref: "#/components/schemas/NextCursor"
    JoinResult:
      description: Send `session:join` on a socket connected to `realtimeUrl`.
      content:
        application/json:
          schema:
            type: object
            required:
              - session
              - realtimeUrl
            additionalProperties: false
            properties:
              session:
                $ref: "#/components/schemas/Session"
              realtimeUrl:
                type: string
    User:
      description: The signed-in user.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/User"
  schemas:
    Id:
      type: string
      format: uuid
    Timestamp:
      type: string
      format: date-time
    NextCursor:
      type: string
      nullable: true
      description: Null on the last page.
    Scope:
      type: string
      enum:
        - public
        - org
        - private
    Error:
      type: object
      required:
        - error
        - message
      additionalProperties: false
      properties:
        error:
          type: string
          description: A code from `protocol/errorCodes.js`.
        message:
          type: string
        retryAfterSeconds:
          type: integer
          description: Also sent as `Retry-After`.
        details:
          type: object
          additionalProperties: true
    AuditEntry:
      type: object
      required:
        - id
        - action
        - actorKind
        - actor
        - subject
        - details
        - createdAt
      additionalProperties: false
      properties:
        id:
          type: integer
        action:
          type: string
        actorKind:
          type: string
          enum:
            - user
            - commandLine
            - server
        actor:
          $ref: "#/components/schemas/AccountSummary"
        subject:
          $ref: "#/components/schemas/AccountSummary"
        details:
          type: object
          additionalProperties: true
        createdAt:
          $ref: "#/components/schemas/Timestamp"
    SignInResult:
      type: object
      required:
        - token
        - user
      additionalProperties: false
      properties:
        token:
          type: string
        user:
          $ref: "#/components/schemas/User"
    BlockedUser:
      type: object
      required:
        - userId
        - displayName
        - avatar
        - createdAt
      additionalProperties: false
      properties:
        userId:
          $ref: "#/components/schemas/Id"
        displayName:
          type: string
        avatar:
          $ref: "#/components/schemas/AvatarAppearance"
        createdAt:
          $ref: "#/components/schemas/Timestamp"
    CardFields:
      type: object
      additionalProperties: false
      properties:
        jobTitle:
          type: string
          maxLength: 500
          description: At most 60 characters.
        company:
          type: string
          maxLength: 500
          description: At most 60 characters. Shown while the user has no organisation.
        phone:
          type: string
          maxLength: 500
        website:
          type: string
          maxLength: 500
    Card:
      type: object
      required:
        - userId
        - displayName
        - avatar
        - jobTitle
        - organisationName
        - isOrganisationVerified
        - contactState
        - details
      additionalProperties: false
      properties:
        userId:
          $ref: "#/components/schemas/Id"
        displayName:
          type: string
        avatar:
          $ref: "#/components/schemas/AvatarAppearance"
        jobTitle:
          type: string
        organisationName:
          type: string
        isOrganisationVerified:
          type: boolean
          description: False for a name that the user typed.
        contactState:
          type: string
          enum:
            - none
            - sent
            - received
            - connected
        details:
          type: object
          nullable: true
          description: Null unless `contactState` is `connected`.
          required:
            - email
            - phone
            - website
          additionalProperties: false
          properties:
            email:
              type: string
            phone:
              type: string
            website:
              type: string
    ContentType:
      type: string
      enum:
        - model
        - image
        - video
        - slides
    ContentState:
      type: string
      enum:
        - draft
        - processing
        - ready
        - failed
    ContentItem:
      type: object
      description: URLs and measurements are null until the item is ready, and where its type has none.
      required:
        - id
        - ownerId
        - ownerName
        - orgId
        - title
        - type
        - scope
        - state
        - failureReason
        - storageKey
        - sizeBytes
        - createdAt
        - fileUrl
        - thumbnailUrl
        - width
        - height
        - durationSec
        - pageCount
        - triangleCount
        - drawCallCount
        - dimensions
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        ownerId:
          $ref: "#/components/schemas/Id"
        ownerName:
          type: string
        orgId:
          type: string
          format: uuid
          nullable: true
        title:
          type: string
        type:
          $ref: "#/components/schemas/ContentType"
        scope:
          $ref: "#/components/schemas/Scope"
        state:
          $ref: "#/components/schemas/ContentState"
        failureReason:
          type: string
          nullable: true
        storageKey:
          type: string
          nullable: true
          description: Only the owner receives it.
        sizeBytes:
          type: integer
        createdAt:
          $ref: "#/components/schemas/Timestamp"
        fileUrl:
          type: string
          nullable: true
          description: A GLB, JPEG, PNG or MP4 file, or the first slide. Valid for at least two hours.
        thumbnailUrl:
          type: string
          nullable: true
        pageUrls:
          type: array
          items:
            type: string
          description: One JPEG for each slide. Lists omit it.
        width:
          type: integer
          nullable: true
          description: In pixels.
        height:
          type: integer
          nullable: true
          description: In pixels.
        durationSec:
          type: number
          nullable: true
        pageCount:
          type: integer
          nullable: true
        triangleCount:
          type: integer
          nullable: true
        drawCallCount:
          type: integer
          nullable: true
        dimensions:
          type: object
          nullable: true
          description: The size of a model in metres. Its origin is at the bottom centre.
          required:
            - width
            - height
            - depth
          properties:
            width:
              type: number
            height:
              type: number
            depth:
              type: number
    DeletionRequest:
      type: object
      required:
        - id
        - userId
        - orgId
        - state
        - requestedAt
        - dueAt
        - completedAt
        - user
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        userId:
          $ref: "#/components/schemas/Id"
        orgId:
          type: string
          format: uuid
          nullable: true
        state:
          type: string
          enum:
            - pending
            - done
        requestedAt:
          $ref: "#/components/schemas/Timestamp"
        dueAt:
          $ref: "#/components/schemas/Timestamp"
        completedAt:
          type: string
          format: date-time
          nullable: true
        user:
          $ref: "#/components/schemas/AccountSummary"
    EventGuest:
      type: object
      description: "`displayName` and `avatar` are null unless the guest is going."
      required:
        - id
        - email
        - isGoing
        - displayName
        - avatar
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        email:
          type: string
        isGoing:
          type: boolean
        displayName:
          type: string
          nullable: true
        avatar:
          $ref: "#/components/schemas/AvatarAppearance"
    EventRecording:
      type: object
      required:
        - id
        - recording
        - sharing
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        recording:
          $ref: "#/components/schemas/Recording"
        sharing:
          type: object
          nullable: true
          description: Counts of attendees. Null unless the caller hosts the event and owns the recording.
          required:
            - sharedCount
            - unsharedCount
          properties:
            sharedCount:
              type: integer
            unsharedCount:
              type: integer
    EventReport:
      type: object
      required:
        - title
        - peakAttendeeCount
        - timeline
        - attendees
        - polls
        - questions
      additionalProperties: false
      properties:
        title:
          type: string
        peakAttendeeCount:
          type: integer
        timeline:
          type: array
          description: At most 100 consecutive steps, each with the most people present at once.
          items:
            type: object
            required:
              - startsAt
              - endsAt
              - attendeeCount
            properties:
              startsAt:
                $ref: "#/components/schemas/Timestamp"
              endsAt:
                $ref: "#/components/schemas/Timestamp"
              attendeeCount:
                type: integer
        attendees:
          type: array
          items:
            $ref: "#/components/schemas/ReportAttendee"
        polls:
          type: array
          items:
            $ref: "#/components/schemas/Poll"
        questions:
          type: array
          items:
            $ref: "#/components/schemas/Question"
    ReportAttendee:
      type: object
      required:
        - id
        - displayName
        - avatar
        - email
        - isHost
        - minuteCount
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        displayName:
          type: string
        avatar:
          $ref: "#/components/schemas/AvatarAppearance"
        email:
          type: string
          nullable: true
          description: Null for an erased person.
        isHost:
          type: boolean
        minuteCount:
          type: integer
          description: Summed over all connections.
    Poll:
      type: object
      required:
        - id
        - question
        - options
        - voteCounts
        - ownOptionIndex
        - isOpen
        - createdAt
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        question:
          type: string
        options:
          type: array
          items:
            type: string
        voteCounts:
          type: array
          items:
            type: integer
        ownOptionIndex:
          type: integer
          nullable: true
          description: Null in a report.
        isOpen:
          type: boolean
        createdAt:
          $ref: "#/components/schemas/Timestamp"
    Question:
      type: object
      required:
        - id
        - authorId
        - authorName
        - authorAvatar
        - text
        - createdAt
        - isAnswered
        - upvoteCount
        - isUpvoted
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        authorId:
          $ref: "#/components/schemas/Id"
        authorName:
          type: string
        authorAvatar:
          $ref: "#/components/schemas/AvatarAppearance"
        text:
          type: string
        createdAt:
          $ref: "#/components/schemas/Timestamp"
        isAnswered:
          type: boolean
        upvoteCount:
          type: integer
        isUpvoted:
          type: boolean
    EventKind:
      type: string
      enum:
        - meetup
        - event
        - training
        - concert
    TimeZone:
      type: string
      maxLength: 100
      description: An IANA name. Emails show times in it.
    Event:
      type: object
      required:
        - id
        - title
        - description
        - kind
        - visibility
        - capacity
        - startsAt
        - endsAt
        - timeZone
        - state
        - locationId
        - location
        - sessionId
        - hostId
        - hostName
        - orgId
        - orgName
        - rsvpCount
        - participantCount
        - isGoing
        - isInvited
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        title:
          type: string
        description:
          type: string
        kind:
          $ref: "#/components/schemas/EventKind"
        visibility:
          $ref: "#/components/schemas/Scope"
        capacity:
          type: integer
        startsAt:
          $ref: "#/components/schemas/Timestamp"
        endsAt:
          $ref: "#/components/schemas/Timestamp"
        timeZone:
          $ref: "#/components/schemas/TimeZone"
        state:
          type: string
          enum:
            - upcoming
            - live
            - ended
            - cancelled
        locationId:
          type: string
          format: uuid
          nullable: true
        location:
          description: Null once the location of an ended or cancelled event is deleted.
          anyOf:
            - $ref: "#/components/schemas/LocationSummary"
            - type: object
              nullable: true
              enum:
                - null
        sessionId:
          type: string
          format: uuid
          nullable: true
        hostId:
          type: string
          format: uuid
          nullable: true
        hostName:
          type: string
          nullable: true
        orgId:
          type: string
          format: uuid
          nullable: true
        orgName:
          type: string
          nullable: true
        rsvpCount:
          type: integer
        participantCount:
          type: integer
        isGoing:
          type: boolean
        isInvited:
          type: boolean
    BrandColor:
      type: string
      nullable: true
      pattern: ^#[0-9A-Fa-f]{6}$
    DraftRevision:
      type: integer
      format: int32
      minimum: 1
    DraftItemId:
      type: string
      pattern: ^[A-Za-z0-9-]{1,36}$
    DraftYaw:
      type: number
      minimum: -7
      maximum: 7
      description: Radians.
    LocationDraft:
      type: object
      description: A client location as its editors see it. A list omits `document`.
      required:
        - id
        - name
        - kind
        - templateId
        - scope
        - ownerId
        - ownerName
        - ownerOrgId
        - coverUrl
        - revision
        - publishedVersion
        - hasUnpublishedChanges
        - updatedAt
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        name:
          type: string
        kind:
          $ref: "#/components/schemas/LocationKind"
        templateId:
          $ref: "#/components/schemas/TemplateId"
        scope:
          $ref: "#/components/schemas/Scope"
        ownerId:
          $ref: "#/components/schemas/Id"
        ownerName:
          type: string
        ownerOrgId:
          type: string
          format: uuid
          nullable: true
        coverUrl:
          type: string
        revision:
          $ref: "#/components/schemas/DraftRevision"
        publishedVersion:
          type: integer
          nullable: true
        hasUnpublishedChanges:
          type: boolean
        updatedAt:
          $ref: "#/components/schemas/Timestamp"
        document:
          $ref: "#/components/schemas/DraftDocument"
    DraftDocument:
      type: object
      description: Publishing also applies the limits of `protocol/locationDrafts.js`.
      required:
        - name
        - brandColor
        - logoContentId
        - items
      additionalProperties: false
      properties:
        name:
          type: string
          maxLength: 200
        brandColor:
          $ref: "#/components/schemas/BrandColor"
        logoContentId:
          type: string
          format: uuid
          nullable: true
        items:
          type: array
          maxItems: 300
          items:
            oneOf:
              - $ref: "#/components/schemas/DraftSpawnItem"
              - $ref: "#/components/schemas/DraftPropItem"
              - $ref: "#/components/schemas/DraftContentItem"
              - $ref: "#/components/schemas/DraftTextItem"
              - $ref: "#/components/schemas/DraftPortalItem"
              - $ref: "#/components/schemas/DraftOutfitRegionItem"
              - $ref: "#/components/schemas/DraftTableRegionItem"
              - $ref: "#/components/schemas/DraftCharacterItem"
    CharacterAvatar:
      allOf:
        - $ref: "#/components/schemas/AvatarAppearance"
        - type: object
    DraftSpawnItem:
      type: object
      required:
        - id
        - kind
        - x
        - z
        - yaw
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/DraftItemId"
        kind:
          type: string
          enum:
            - spawn
        x:
          type: number
        z:
          type: number
        yaw:
          $ref: "#/components/schemas/DraftYaw"
    DraftPropItem:
      type: object
      required:
        - id
        - kind
        - x
        - z
        - yaw
        - propId
        - scale
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/DraftItemId"
        kind:
          type: string
          enum:
            - prop
        x:
          type: number
        z:
          type: number
        yaw:
          $ref: "#/components/schemas/DraftYaw"
        propId:
          type: string
          maxLength: 64
        scale:
          type: number
    DraftContentItem:
      type: object
      required:
        - id
        - kind
        - x
        - z
        - yaw
        - contentId
        - scale
        - elevation
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/DraftItemId"
        kind:
          type: string
          enum:
            - content
        x:
          type: number
        z:
          type: number
        yaw:
          $ref: "#/components/schemas/DraftYaw"
        contentId:
          $ref: "#/components/schemas/Id"
        scale:
          type: number
        elevation:
          type: number
    DraftTextItem:
      type: object
      required:
        - id
        - kind
        - x
        - z
        - yaw
        - text
        - scale
        - elevation
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/DraftItemId"
        kind:
          type: string
          enum:
            - text
        x:
          type: number
        z:
          type: number
        yaw:
          $ref: "#/components/schemas/DraftYaw"
        text:
          type: string
          maxLength: 200
        scale:
          type: number
        elevation:
          type: number
    DraftPortalItem:
      type: object
      required:
        - id
        - kind
        - x
        - z
        - yaw
        - name
        - targetLocationId
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/DraftItemId"
        kind:
          type: string
          enum:
            - portal
        x:
          type: number
        z:
          type: number
        yaw:
          $ref: "#/components/schemas/DraftYaw"
        name:
          type: string
          maxLength: 200
        targetLocationId:
          type: string
          format: uuid
          nullable: true
    DraftOutfitRegionItem:
      type: object
      required:
        - id
        - kind
        - x
        - z
        - yaw
        - name
        - width
        - depth
        - outfitOverrideId
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/DraftItemId"
        kind:
          type: string
          enum:
            - outfitRegion
        x:
          type: number
        z:
          type: number
        yaw:
          $ref: "#/components/schemas/DraftYaw"
        name:
          type: string
          maxLength: 200
        width:
          type: number
        depth:
          type: number
        outfitOverrideId:
          type: string
          enum:
            - labCoat
            - safetyVest
            - suit
            - blazer
            - knit
            - shirt
            - dress
            - hoodie
    DraftTableRegionItem:
      type: object
      required:
        - id
        - kind
        - x
        - z
        - yaw
        - name
        - width
        - depth
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/DraftItemId"
        kind:
          type: string
          enum:
            - tableRegion
        x:
          type: number
        z:
          type: number
        yaw:
          $ref: "#/components/schemas/DraftYaw"
        name:
          type: string
          maxLength: 200
        width:
          type: number
        depth:
          type: number
    DraftCharacterItem:
      type: object
      required:
        - id
        - kind
        - x
        - z
        - yaw
        - name
        - persona
        - notes
        - avatar
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/DraftItemId"
        kind:
          type: string
          enum:
            - character
        x:
          type: number
        z:
          type: number
        yaw:
          $ref: "#/components/schemas/DraftYaw"
        name:
          type: string
          maxLength: 200
        persona:
          type: string
          maxLength: 2000
        notes:
          type: string
          maxLength: 16000
        avatar:
          $ref: "#/components/schemas/CharacterAvatar"
    TemplateId:
      type: string
      enum:
        - workshop
        - auditorium
        - expoHall
        - central
        - enterprise
        - education
        - creative
    LocationTemplate:
      type: object
      required:
        - id
        - name
        - description
        - coverUrl
        - seatCount
      properties:
        id:
          $ref: "#/components/schemas/TemplateId"
        name:
          type: string
        description:
          type: string
        coverUrl:
          type: string
        seatCount:
          type: integer
    LocationKind:
      type: string
      enum:
        - plaza
        - client
        - apartment
    Bounds:
      type: object
      description: The minimum corner and the size in metres, y up. The upper edges are excluded.
      required:
        - x
        - y
        - z
        - w
        - h
        - d
      additionalProperties: false
      properties:
        x:
          type: number
        y:
          type: number
        z:
          type: number
        w:
          type: number
        h:
          type: number
        d:
          type: number
    Region:
      type: object
      required:
        - id
        - name
        - kind
        - bounds
      properties:
        id:
          type: string
        name:
          type: string
        kind:
          type: string
          enum:
            - outfit
            - table
        bounds:
          $ref: "#/components/schemas/Bounds"
        outfitOverrideId:
          type: string
          nullable: true
    LocationSummary:
      type: object
      required:
        - id
        - name
        - kind
        - coverUrl
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        name:
          type: string
        kind:
          $ref: "#/components/schemas/LocationKind"
        coverUrl:
          type: string
    Location:
      type: object
      required:
        - id
        - name
        - kind
        - scope
        - version
        - ownerId
        - ownerOrgId
        - ownerOrgName
        - brandColor
        - participantCount
        - sceneId
        - sceneUrl
        - sceneSizeBytes
        - coverUrl
        - logoUrl
        - regions
        - characters
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        name:
          type: string
        kind:
          $ref: "#/components/schemas/LocationKind"
        scope:
          $ref: "#/components/schemas/Scope"
        version:
          type: integer
        ownerId:
          type: string
          format: uuid
          nullable: true
        ownerOrgId:
          type: string
          format: uuid
          nullable: true
        ownerOrgName:
          type: string
          nullable: true
        brandColor:
          type: string
          nullable: true
        participantCount:
          type: integer
          description: The people in its hostless sessions.
        sceneId:
          type: string
        sceneUrl:
          type: string
        sceneSizeBytes:
          type: integer
          description: Before compression.
        coverUrl:
          type: string
        logoUrl:
          type: string
          nullable: true
          description: Request it with the bearer header.
        regions:
          type: array
          items:
            $ref: "#/components/schemas/Region"
        characters:
          type: array
          items:
            type: object
            required:
              - id
              - name
            additionalProperties: false
            properties:
              id:
                type: string
              name:
                type: string
    Notification:
      type: object
      required:
        - id
        - kind
        - subjectId
        - title
        - message
        - path
        - isRead
        - createdAt
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        kind:
          type: string
          description: For example `eventInvitation` or `recordingReady`.
        subjectId:
          $ref: "#/components/schemas/Id"
        title:
          type: string
        message:
          type: string
        path:
          type: string
          description: The app path that the notification opens.
        isRead:
          type: boolean
        createdAt:
          $ref: "#/components/schemas/Timestamp"
    OrganisationInvitation:
      type: object
      required:
        - id
        - email
        - tier
        - expiresAt
        - organisation
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        email:
          type: string
        tier:
          $ref: "#/components/schemas/Tier"
        expiresAt:
          $ref: "#/components/schemas/Timestamp"
        organisation:
          type: object
          required:
            - id
            - name
            - plan
          additionalProperties: false
          properties:
            id:
              $ref: "#/components/schemas/Id"
            name:
              type: string
            plan:
              type: string
              enum:
                - plus
                - enterprise
    AccountSummary:
      type: object
      nullable: true
      description: Null when the user has been deleted.
      required:
        - id
        - email
        - displayName
        - tier
        - avatar
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        email:
          type: string
        displayName:
          type: string
        tier:
          $ref: "#/components/schemas/Tier"
        avatar:
          $ref: "#/components/schemas/AvatarAppearance"
    OrganisationMember:
      type: object
      required:
        - id
        - email
        - displayName
        - tier
        - avatar
        - isOrgAdmin
        - isSuspended
        - isDeletionPending
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        email:
          type: string
        displayName:
          type: string
        tier:
          $ref: "#/components/schemas/Tier"
        avatar:
          $ref: "#/components/schemas/AvatarAppearance"
        isOrgAdmin:
          type: boolean
        isSuspended:
          type: boolean
        isDeletionPending:
          type: boolean
    AdministrationSummary:
      type: object
      required:
        - memberCount
        - invitationCount
        - upgradeRequestCount
        - deletionRequestCount
        - reportCount
      additionalProperties: false
      properties:
        memberCount:
          type: integer
        invitationCount:
          type: integer
        upgradeRequestCount:
          type: integer
        deletionRequestCount:
          type: integer
        reportCount:
          type: integer
    Prop:
      type: object
      description: A catalog entry of docs/props.md, with the URLs of its files.
      required:
        - id
        - name
        - category
        - triangleCount
        - drawCallCount
        - size
        - modelUrl
        - thumbnailUrl
      properties:
        id:
          type: string
        name:
          type: string
        category:
          type: string
        triangleCount:
          type: integer
        drawCallCount:
          type: integer
        size:
          type: object
          additionalProperties:
            type: number
        obstacles:
          type: array
          items:
            type: object
            additionalProperties: true
        surfaces:
          type: array
          items:
            type: object
            additionalProperties: true
        seats:
          type: array
          items:
            type: object
            additionalProperties: true
        screens:
          type: array
          items:
            type: object
            additionalProperties: true
        modelUrl:
          type: string
        thumbnailUrl:
          type: string
    RecordingShare:
      type: object
      description: A share by address has only `email`, and a share with a user only `displayName`.
      required:
        - id
        - email
        - displayName
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        email:
          type: string
          nullable: true
        displayName:
          type: string
          nullable: true
    SharePrivateItems:
      type: boolean
      description: Whether the recording's viewers may read the host's private items in it. If it has any,
        a request that adds viewers without this field returns 409 `confirmation_required` with
        `details.privateItems`.
    Recording:
      type: object
      required:
        - id
        - sessionId
        - hostId
        - hostName
        - orgId
        - title
        - scope
        - state
        - stopReason
        - failureReason
        - isEndingSoon
        - startedAt
        - durationSec
        - storageKey
        - sizeBytes
        - coverUrl
        - isLimitedToOrganisation
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        sessionId:
          $ref: "#/components/schemas/Id"
        hostId:
          $ref: "#/components/schemas/Id"
        hostName:
          type: string
        orgId:
          type: string
          format: uuid
          nullable: true
          description: Set for the org scope.
        title:
          type: string
        scope:
          $ref: "#/components/schemas/Scope"
        state:
          type: string
          enum:
            - recording
            - processing
            - ready
            - failed
        stopReason:
          type: string
          nullable: true
          enum:
            - stopped
            - hostLeft
            - limit
            - interrupted
            - null
        failureReason:
          type: string
          nullable: true
        isEndingSoon:
          type: boolean
          description: True from 55 minutes until it stops.
        startedAt:
          $ref: "#/components/schemas/Timestamp"
        durationSec:
          type: integer
        storageKey:
          type: string
        sizeBytes:
          type: integer
        coverUrl:
          type: string
        isLimitedToOrganisation:
          type: boolean
          description: True when its scope or one of its locations excludes outsiders, even those it is shared
            with.
    RecordingInterval:
      type: object
      required:
        - personIndex
        - startMs
        - endMs
      properties:
        personIndex:
          type: integer
        startMs:
          type: integer
        endMs:
          type: integer
    RecordingManifest:
      type: object
      required:
        - version
        - startedAt
        - durationMs
        - people
        - locations
        - chunkStartsMs
        - tracks
      properties:
        version:
          type: integer
        startedAt:
          $ref: "#/components/schemas/Timestamp"
        durationMs:
          type: integer
        people:
          type: array
          items:
            type: object
            additionalProperties: true
        locations:
          type: array
          items:
            type: object
            additionalProperties: true
        blockedPersonIndexes:
          type: array
          description: The people whom the viewer has blocked. Playback omits their chat.
          items:
            type: integer
        chunkStartsMs:
          type: array
          items:
            type: integer
        tracks:
          type: array
          items:
            allOf:
              - $ref: "#/components/schemas/RecordingInterval"
              - type: object
                required:
                  - url
                properties:
                  url:
                    type: string
                    description: Valid for at least two hours.
    RecordingChunk:
      type: object
      required:
        - startMs
        - endMs
        - snapshot
        - records
        - speakingIntervals
      properties:
        startMs:
          type: integer
        endMs:
          type: integer
        snapshot:
          type: object
          additionalProperties: true
        records:
          type: array
          items:
            type: array
            items: {}
        speakingIntervals:
          type: array
          items:
            $ref: "#/components/schemas/RecordingInterval"
    ReportKind:
      type: string
      description: The `targetId` of an `aiReply` is its `promptId`.
      enum:
        - user
        - message
        - content
        - aiReply
    ReportReason:
      type: string
      enum:
        - harassment
        - hate
        - explicit
        - spam
        - other
    Report:
      type: object
      description: It never names the reporter.
      required:
        - id
        - kind
        - targetId
        - reason
        - note
        - reportedUser
        - sessionTitle
        - evidenceText
        - evidenceQuestion
        - thumbnailUrl
        - createdAt
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        kind:
          $ref: "#/components/schemas/ReportKind"
        targetId:
          $ref: "#/components/schemas/Id"
        reason:
          $ref: "#/components/schemas/ReportReason"
        note:
          type: string
        reportedUser:
          $ref: "#/components/schemas/AccountSummary"
        sessionTitle:
          type: string
          nullable: true
        evidenceText:
          type: string
          description: The display name, message, title or reply at the time of the report.
        evidenceQuestion:
          type: string
          nullable: true
          description: The prompt of an AI reply.
        thumbnailUrl:
          type: string
          nullable: true
        createdAt:
          $ref: "#/components/schemas/Timestamp"
    Visibility:
      type: string
      enum:
        - public
        - org
        - private
        - password
    Session:
      type: object
      required:
        - id
        - kind
        - title
        - locationId
        - location
        - hostId
        - hostName
        - orgId
        - visibility
        - maxParticipants
        - participantCount
        - persistent
        - allowNonHostLocation
        - allowNonHostContent
        - state
        - lastEmptyAt
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        kind:
          type: string
          enum:
            - hostless
            - hosted
            - apartment
            - event
        title:
          type: string
        locationId:
          $ref: "#/components/schemas/Id"
        location:
          $ref: "#/components/schemas/LocationSummary"
        hostId:
          type: string
          format: uuid
          nullable: true
        hostName:
          type: string
          nullable: true
        orgId:
          type: string
          format: uuid
          nullable: true
        visibility:
          $ref: "#/components/schemas/Visibility"
        maxParticipants:
          type: integer
        participantCount:
          type: integer
        persistent:
          type: boolean
        allowNonHostLocation:
          type: boolean
        allowNonHostContent:
          type: boolean
        state:
          type: string
          enum:
            - open
            - empty
            - closed
        lastEmptyAt:
          type: string
          format: date-time
          nullable: true
    Suspension:
      type: object
      required:
        - userId
        - createdAt
        - user
      additionalProperties: false
      properties:
        userId:
          $ref: "#/components/schemas/Id"
        createdAt:
          $ref: "#/components/schemas/Timestamp"
        user:
          $ref: "#/components/schemas/AccountSummary"
    UpgradeRequest:
      type: object
      required:
        - id
        - orgId
        - requestedAt
        - user
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        orgId:
          type: string
          format: uuid
          nullable: true
        requestedAt:
          $ref: "#/components/schemas/Timestamp"
        user:
          $ref: "#/components/schemas/AccountSummary"
    Tier:
      type: string
      enum:
        - free
        - plus
        - enterprise
    BodyPreset:
      type: string
      enum:
        - sidePart
        - bob
        - curls
        - hijab
        - longWaves
        - beard
    SkinTone:
      type: string
      enum:
        - tone1
        - tone2
        - tone3
        - tone4
        - tone5
        - tone6
        - tone7
        - tone8
    HairColor:
      type: string
      enum:
        - hair1
        - hair2
        - hair3
        - hair4
        - hair5
        - hair6
        - hair7
        - hair8
    OutfitId:
      type: string
      enum:
        - suit
        - blazer
        - knit
        - shirt
        - dress
        - hoodie
    OutfitColor:
      type: string
      enum:
        - color1
        - color2
        - color3
    Avatar:
      type: object
      nullable: true
      description: Null until the user has saved an avatar.
      required:
        - id
        - userId
        - bodyPreset
        - skinTone
        - hairColor
        - outfitId
        - outfitColor
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        userId:
          $ref: "#/components/schemas/Id"
        bodyPreset:
          $ref: "#/components/schemas/BodyPreset"
        skinTone:
          $ref: "#/components/schemas/SkinTone"
        hairColor:
          $ref: "#/components/schemas/HairColor"
        outfitId:
          $ref: "#/components/schemas/OutfitId"
        outfitColor:
          $ref: "#/components/schemas/OutfitColor"
    AvatarAppearance:
      type: object
      nullable: true
      description: What others see of an avatar. Null until its user has saved one.
      required:
        - bodyPreset
        - skinTone
        - hairColor
        - outfitId
        - outfitColor
      additionalProperties: false
      properties:
        bodyPreset:
          $ref: "#/components/schemas/BodyPreset"
        skinTone:
          $ref: "#/components/schemas/SkinTone"
        hairColor:
          $ref: "#/components/schemas/HairColor"
        outfitId:
          $ref: "#/components/schemas/OutfitId"
        outfitColor:
          $ref: "#/components/schemas/OutfitColor"
    User:
      type: object
      required:
        - id
        - authId
        - email
        - displayName
        - orgId
        - organisation
        - tier
        - isOrgAdmin
        - isOperator
        - isSuspended
        - isDeletionPending
        - createdAt
        - avatar
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        authId:
          type: string
        email:
          type: string
        displayName:
          type: string
          description: Empty until the user has saved an avatar.
        orgId:
          type: string
          format: uuid
          nullable: true
        organisation:
          type: object
          nullable: true
          required:
            - id
            - name
            - plan
          properties:
            id:
              $ref: "#/components/schemas/Id"
            name:
              type: string
            plan:
              type: string
              enum:
                - plus
                - enterprise
        tier:
          $ref: "#/components/schemas/Tier"
        isOrgAdmin:
          type: boolean
        isOperator:
          type: boolean
        isSuspended:
          type: boolean
        isDeletionPending:
          type: boolean
        createdAt:
          $ref: "#/components/schemas/Timestamp"
        avatar:
          $ref: "#/components/schemas/Avatar"
  requestBodies:
    Join:
      required: false
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            properties:
              password:
                type: string
                maxLength: 400
              inviteToken:
                type: string
                maxLength: 200
