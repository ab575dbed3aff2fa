type GlMethod = (...parameters: unknown[]) => unknown;
type GlName = keyof WebGL2RenderingContext;

const UNIMPLEMENTED_METHODS: GlName[] = [
  "clientWaitSync",
  "compressedTexImage2D",
  "compressedTexImage3D",
  "compressedTexSubImage2D",
  "compressedTexSubImage3D",
  "deleteSync",
  "fenceSync",
  "getActiveUniformBlockParameter",
  "getBufferSubData",
  "getFramebufferAttachmentParameter",
  "getRenderbufferParameter",
  "getSyncParameter",
  "getTexParameter",
  "getUniform",
  "getVertexAttrib",
  "getVertexAttribOffset",
  "isSync",
  "renderbufferStorageMultisample",
  "waitSync",
];

/** DRAW_FRAMEBUFFER_BINDING has the value of FRAMEBUFFER_BINDING. */
const UNIMPLEMENTED_PARAMETERS: GlName[] = [
  "COPY_READ_BUFFER_BINDING",
  "COPY_WRITE_BUFFER_BINDING",
  "FRAMEBUFFER_BINDING",
  "READ_FRAMEBUFFER_BINDING",
  "RENDERBUFFER_BINDING",
  "SAMPLER_BINDING",
  "TEXTURE_BINDING_2D",
  "TEXTURE_BINDING_2D_ARRAY",
  "TEXTURE_BINDING_3D",
  "TEXTURE_BINDING_CUBE_MAP",
  "TRANSFORM_FEEDBACK_BINDING",
  "TRANSFORM_FEEDBACK_BUFFER_BINDING",
  "UNIFORM_BUFFER_BINDING",
  "VERTEX_ARRAY_BINDING",
];

const SUPPORTED_PIXEL_STORE_PARAMETERS: GlName[] = ["UNPACK_FLIP_Y_WEBGL", "UNPACK_ALIGNMENT"];

/** `bufferData` and `bufferSubData` ignore `srcOffset` and `length`, which follow these. */
const BUFFER_ARGUMENT_COUNT = 3;

function findConstantName(names: readonly GlName[], value: unknown): GlName | undefined {
  return names.find((name) => WebGL2RenderingContext.prototype[name] === value);
}

function wrapMethod(name: GlName, wrapper: (callOriginal: GlMethod, values: unknown[]) => unknown) {
  const original = WebGL2RenderingContext.prototype[name] as GlMethod;
  Object.assign(WebGL2RenderingContext.prototype, {
    [name](this: WebGL2RenderingContext, ...values: unknown[]) {
      return wrapper(original.bind(this), values);
    },
  });
}

function throwUnimplemented(description: string): never {
  throw new Error(`expo-gl does not implement ${description} on a phone`);
}

function restrictArgumentCounts(name: GlName, argumentCounts: readonly number[]) {
  wrapMethod(name, (callOriginal, values) =>
    argumentCounts.includes(values.length)
      ? callOriginal(...values)
      : throwUnimplemented(`${name} with ${values.length} arguments`),
  );
}

/** Makes the browser's WebGL throw, or ignore an argument, wherever expo-gl does on a phone. */
export function installGlLimits(): void {
  for (const name of UNIMPLEMENTED_METHODS) wrapMethod(name, () => throwUnimplemented(name));

  wrapMethod("getParameter", (callOriginal, [parameter]) => {
    const name = findConstantName(UNIMPLEMENTED_PARAMETERS, parameter);
    return name ? throwUnimplemented(`getParameter(${name})`) : callOriginal(parameter);
  });

  wrapMethod("pixelStorei", (callOriginal, values) => {
    if (findConstantName(SUPPORTED_PIXEL_STORE_PARAMETERS, values[0])) callOriginal(...values);
  });

  for (const name of ["bufferData", "bufferSubData"] as const) {
    wrapMethod(name, (callOriginal, values) =>
      callOriginal(...values.slice(0, BUFFER_ARGUMENT_COUNT)),
    );
  }

  restrictArgumentCounts("texImage2D", [6, 9]);
  restrictArgumentCounts("texSubImage2D", [7, 9]);
}
