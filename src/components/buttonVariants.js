import { colors } from '../styles/theme.js';

export const BUTTON_VARIANTS = {
  primary: {
    background: 'bg-primary hover:bg-primary-pressed active:bg-primary-pressed active:opacity-100',
    text: 'text-white',
    color: colors.white,
  },
  secondary: {
    background: 'bg-fill hover:bg-line active:bg-line',
    text: 'text-ink',
    color: colors.ink,
  },
  tint: {
    background: 'bg-primary-tint',
    text: 'text-primary-pressed',
    color: colors.primary.pressed,
  },
  success: { background: 'bg-success', text: 'text-white', color: colors.white },
  danger: { background: 'bg-danger', text: 'text-white', color: colors.white },
  dangerTint: { background: 'bg-danger-tint', text: 'text-danger', color: colors.danger.DEFAULT },
  ghost: {
    background: 'hover:bg-primary-tint active:bg-primary-tint',
    text: 'text-primary',
    color: colors.primary.DEFAULT,
  },
  plain: { background: 'hover:bg-fill active:bg-fill', text: 'text-ink', color: colors.ink },
  inverse: { background: 'bg-white', text: 'text-bar', color: colors.bar },
};
