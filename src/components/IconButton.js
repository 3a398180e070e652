import { twMerge } from 'tailwind-merge';
import { BUTTON_VARIANTS } from './buttonVariants.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  label,
  variant = 'plain',
  disabled = false,
  className,
  ...touchableProps
}) {
  const { background, color } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      className={twMerge(
        'h-11 w-11 items-center justify-center rounded-xl',
        background,
        disabled && 'opacity-40',
        className,
      )}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}
