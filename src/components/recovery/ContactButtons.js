import { useIsWide } from '../../hooks/useIsWide.js';
import { CallButton } from './CallButton.js';
import { MessageButton } from './MessageButton.js';

/** Call and WhatsApp for `person`. On a phone they are icons, to leave room for the main action. */
export function ContactButtons({ person, message, ...buttonProps }) {
  const sharedProps = { size: 'small', isCompact: !useIsWide(), ...buttonProps };
  return (
    <>
      <CallButton mobile={person.mobile} name={person.name} {...sharedProps} />
      <MessageButton {...message} label={`WhatsApp ${person.name}`} {...sharedProps} />
    </>
  );
}
