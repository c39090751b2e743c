/** Text and fill colours for each kind of message. */
export const TONES = {
  neutral: {content: 'textStrong', fill: 'divider'},
  info: {content: 'primary', fill: 'primaryContainer'},
  success: {content: 'success', fill: 'successContainer'},
  warning: {content: 'warning', fill: 'warningContainer'},
  error: {content: 'error', fill: 'errorContainer'},
} as const;

export type Tone = keyof typeof TONES;
