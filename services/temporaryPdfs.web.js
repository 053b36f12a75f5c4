// The browser prints straight from the page, so no file is ever written.
export const discardAllPdfs = () => {};

export const discardUnsharedPdfs = () => {};

export const watchPdfs = () => () => {};
