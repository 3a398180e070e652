import { CallButton } from './CallButton.js';
import { MessageButton } from './MessageButton.js';

/** Call and WhatsApp for `person`. */
export function ContactButtons({ person, message, ...buttonProps }) {
  return (
    <>
      <CallButton mobile={person.mobile} name={person.name} size="small" {...buttonProps} />
      <MessageButton {...message} label={`WhatsApp ${person.name}`} size="small" {...buttonProps} />
    </>
  );
}
