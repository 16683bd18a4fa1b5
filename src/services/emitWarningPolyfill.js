// The native build of @react-three/fiber requires three.cjs, which calls process.emitWarning on
// load. React Native's `process` has no such function.
process.emitWarning ??= () => {};
