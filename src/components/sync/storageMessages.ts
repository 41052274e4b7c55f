export const SAVE_FAILED_MESSAGE = 'Couldn’t save on this phone. Free up some space and try again.';
