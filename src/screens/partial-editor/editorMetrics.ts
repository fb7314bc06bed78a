/** The visible height of the editor's pills and segmented controls. */
export const CONTROL_HEIGHT = 36;
