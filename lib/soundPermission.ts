/** A phone app may play from the start. */
export const whenSoundIsAllowed = () => Promise.resolve();
