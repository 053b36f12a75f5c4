// A browser cannot block screenshots.
export const preventScreenCapture = async () => {};
