import { colors } from './theme.js';

/** Per tone: the icon colour, and the classes for text, a tinted background and a solid mark. */
export const TONES = {
  neutral: {
    color: colors.muted.strong,
    text: 'text-muted-strong',
    tint: 'bg-fill',
    mark: 'bg-muted',
  },
  primary: {
    color: colors.primary.DEFAULT,
    text: 'text-primary',
    tint: 'bg-primary-tint',
    mark: 'bg-primary',
  },
  success: {
    color: colors.success.DEFAULT,
    text: 'text-success',
    tint: 'bg-success-tint',
    mark: 'bg-success-mark',
  },
  warning: {
    color: colors.warning.DEFAULT,
    text: 'text-warning',
    tint: 'bg-warning-tint',
    mark: 'bg-warning-mark',
  },
  danger: {
    color: colors.danger.DEFAULT,
    text: 'text-danger',
    tint: 'bg-danger-tint',
    mark: 'bg-danger-mark',
  },
};

export const RISK_BAND_TONES = { low: 'success', medium: 'warning', high: 'danger' };
