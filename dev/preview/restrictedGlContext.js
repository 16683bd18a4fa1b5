/** The methods that expo-gl declares with `UNIMPL_NATIVE_METHOD`. */
const UNIMPLEMENTED_METHOD_NAMES = [
  'clientWaitSync',
  'compressedTexImage2D',
  'compressedTexImage3D',
  'compressedTexSubImage2D',
  'compressedTexSubImage3D',
  'deleteSync',
  'fenceSync',
  'getActiveUniformBlockParameter',
  'getBufferSubData',
  'getFramebufferAttachmentParameter',
  'getRenderbufferParameter',
  'getSyncParameter',
  'getTexParameter',
  'getUniform',
  'getVertexAttrib',
  'getVertexAttribOffset',
  'isSync',
  'renderbufferStorageMultisample',
  'waitSync',
];

const UNIMPLEMENTED_PARAMETER_NAMES = [
  'COPY_READ_BUFFER_BINDING',
  'COPY_WRITE_BUFFER_BINDING',
  'DRAW_FRAMEBUFFER_BINDING',
  'READ_FRAMEBUFFER_BINDING',
  'RENDERBUFFER_BINDING',
  'SAMPLER_BINDING',
  'TEXTURE_BINDING_2D',
  'TEXTURE_BINDING_2D_ARRAY',
  'TEXTURE_BINDING_3D',
  'TEXTURE_BINDING_CUBE_MAP',
  'TRANSFORM_FEEDBACK_BINDING',
  'TRANSFORM_FEEDBACK_BUFFER_BINDING',
  'UNIFORM_BUFFER_BINDING',
  'VERTEX_ARRAY_BINDING',
];

function throwUnimplemented(callDescription) {
  throw new Error(`expo-gl does not implement ${callDescription}`);
}

/** Returns a WebGL 2 context for `canvas` that throws on the calls that fail on a phone. */
export function createRestrictedGlContext(canvas, contextAttributes) {
  const context = canvas.getContext('webgl2', contextAttributes);
  for (const methodName of UNIMPLEMENTED_METHOD_NAMES) {
    context[methodName] = () => throwUnimplemented(`${methodName}()`);
  }

  const getParameter = context.getParameter.bind(context);
  context.getParameter = (parameter) => {
    const parameterName = UNIMPLEMENTED_PARAMETER_NAMES.find((name) => context[name] === parameter);
    if (parameterName) throwUnimplemented(`getParameter(${parameterName})`);
    return getParameter(parameter);
  };

  const bufferSubData = context.bufferSubData.bind(context);
  context.bufferSubData = (target, offset, data, ...sourceRange) => {
    if (sourceRange.length > 0) throwUnimplemented('srcOffset and length of bufferSubData()');
    bufferSubData(target, offset, data);
  };
  return context;
}
