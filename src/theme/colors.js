const sharedColors = {
  primary: '#E2F23C',
  onPrimary: '#0A0B0A',
  ballSeam: '#6F7A14',
  switchTrack: '#6F7A14',
  onCover: '#FFFFFF',
  coverScrim: 'rgba(10, 11, 10, 0.62)',
  backdrop: '#000000',
  qrBackground: '#FFFFFF',
  qrForeground: '#000000',
  transparent: 'transparent',
};

export const darkColors = {
  ...sharedColors,
  background: '#0A0B0A',
  surface: '#161816',
  surfaceVariant: '#222520',
  border: '#2B2E29',
  text: '#FFFFFF',
  textMuted: '#A7AEA4',
  accent: '#E2F23C',
  accentContainer: '#272B10',
  success: '#4FDB8A',
  successContainer: '#12291C',
  error: '#FF7A70',
  errorContainer: '#331917',
  warning: '#FFB547',
  warningContainer: '#31240F',
  inverseSurface: '#ECEEE7',
  onInverseSurface: '#111310',
};

export const lightColors = {
  ...sharedColors,
  background: '#F6F7F3',
  surface: '#FFFFFF',
  surfaceVariant: '#ECEEE7',
  border: '#E1E4DA',
  text: '#111310',
  textMuted: '#5A6157',
  accent: '#566200',
  accentContainer: '#F5FAC6',
  success: '#137A3F',
  successContainer: '#E2F6E9',
  error: '#C22F26',
  errorContainer: '#FDEBE9',
  warning: '#8F5400',
  warningContainer: '#FFF1D9',
  inverseSurface: '#111310',
  onInverseSurface: '#FFFFFF',
};

/** Foreground and background token names for each `tone` prop value. */
export const tones = {
  neutral: { foreground: 'text', background: 'surfaceVariant' },
  accent: { foreground: 'accent', background: 'accentContainer' },
  info: { foreground: 'accent', background: 'accentContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  cover: { foreground: 'onCover', background: 'coverScrim' },
  inverse: { foreground: 'onInverseSurface', background: 'inverseSurface' },
};

export const courtGradients = {
  clay: ['#D06A3E', '#9C4222'],
  hard: ['#3573CF', '#1C4587'],
  grass: ['#37934F', '#1B5E33'],
  carpet: ['#7659C4', '#473187'],
};

const avatarColors = ['#FFC9A8', '#B8DBFF', '#C4EBB5', '#E3CCFF', '#FFE29A', '#A9EBE0', '#FFC4D6'];

/** Returns the clay gradient when `surface` is null or 'any'. */
export function getCourtGradient(surface) {
  return courtGradients[surface] ?? courtGradients.clay;
}

export function getCourtColor(surface) {
  return getCourtGradient(surface)[0];
}

export function getAvatarColor(userId) {
  const checksum = [...userId].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return avatarColors[checksum % avatarColors.length];
}
