// A browser cannot ask for the device's passcode.
export const hasPasscode = async () => false;

export const authenticate = async () => true;
