// `mobile` and `phone` are stored numbers: `+923001234567`.

/** WhatsApp takes the number as digits, without the plus. */
export function buildWhatsAppUrl(mobile, text) {
  return `whatsapp://send?phone=${mobile.replace('+', '')}&text=${encodeURIComponent(text)}`;
}

export function buildSmsUrl(mobile, text) {
  return `sms:${mobile}?body=${encodeURIComponent(text)}`;
}

export function buildCallUrl(phone) {
  return `tel:${phone}`;
}
