// A browser cannot block screenshots.
export const guardScreen = async () => {};
