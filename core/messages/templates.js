export const TEMPLATE_LANGUAGE_LABELS = {
  english: 'English',
  urdu: 'Urdu',
  romanUrdu: 'Roman Urdu',
};

/** The ready templates of each language, keyed by the Business field that stores the template. */
export const READY_TEMPLATES = {
  english: {
    reminderTemplate: [
      'Assalam o Alaikum {name},',
      'Your installment of {amount} is due on {dueDate}. Your remaining balance is {balance}.',
      'Thank you,',
      '{business}',
    ].join('\n'),
    overdueTemplate: [
      'Assalam o Alaikum {name},',
      '{amount} is overdue on your account since {dueDate}. Please pay it today. Your remaining balance is {balance}.',
      '{business}',
      '{phone}',
    ].join('\n'),
    guarantorTemplate: [
      'Assalam o Alaikum {guarantor},',
      'You are the guarantor for {name}, who has {amount} overdue since {dueDate}. Please ask them to pay, or call us.',
      '{business}',
      '{phone}',
    ].join('\n'),
    receiptTemplate: [
      'Assalam o Alaikum {name},',
      'We received your payment of {amount} on {date}. Your remaining balance is {balance}.',
      'Receipt no: {reference}',
      'Paid for: {paidFor}',
      'Still overdue: {overdue}',
      'Next due: {nextDueAmount} on {nextDueDate}',
      'Thank you,',
      '{business}',
    ].join('\n'),
  },
  urdu: {
    reminderTemplate: [
      'السلام علیکم {name}،',
      'آپ کی قسط {amount} کی آخری تاریخ {dueDate} ہے۔ کل بقایا رقم {balance} ہے۔',
      'شکریہ،',
      '{business}',
    ].join('\n'),
    overdueTemplate: [
      'السلام علیکم {name}،',
      'آپ کے کھاتے میں {amount} مورخہ {dueDate} سے واجب الادا ہیں۔ براہ کرم آج ہی ادا کر دیں۔ کل بقایا رقم {balance} ہے۔',
      '{business}',
      '{phone}',
    ].join('\n'),
    guarantorTemplate: [
      'السلام علیکم {guarantor}،',
      'آپ {name} کے ضامن ہیں۔ ان کے ذمے {amount} مورخہ {dueDate} سے واجب الادا ہیں۔ براہ کرم ان سے ادائیگی کروائیں یا ہم سے رابطہ کریں۔',
      '{business}',
      '{phone}',
    ].join('\n'),
    receiptTemplate: [
      'السلام علیکم {name}،',
      'آپ کی رقم {amount} مورخہ {date} کو وصول ہو گئی ہے۔ کل بقایا رقم {balance} ہے۔',
      'رسید نمبر: {reference}',
      'واجب الادا رقم: {overdue}',
      'اگلی قسط: {nextDueAmount} مورخہ {nextDueDate}',
      'شکریہ،',
      '{business}',
    ].join('\n'),
  },
  romanUrdu: {
    reminderTemplate: [
      'Assalam o Alaikum {name},',
      'Aap ki {amount} ki qist ki aakhri tareekh {dueDate} hai. Kul baqaya raqam {balance} hai.',
      'Shukriya,',
      '{business}',
    ].join('\n'),
    overdueTemplate: [
      'Assalam o Alaikum {name},',
      'Aap ke khatay mein {dueDate} se {amount} wajib-ul-ada hain. Meherbani kar ke aaj hi ada kar dein. Kul baqaya raqam {balance} hai.',
      '{business}',
      '{phone}',
    ].join('\n'),
    guarantorTemplate: [
      'Assalam o Alaikum {guarantor},',
      'Aap {name} ke zamin hain. Un ke zimmay {dueDate} se {amount} wajib-ul-ada hain. Meherbani kar ke un se adaigi karwayein ya hum se rabta karein.',
      '{business}',
      '{phone}',
    ].join('\n'),
    receiptTemplate: [
      'Assalam o Alaikum {name},',
      'Aap ki {amount} ki raqam {date} ko wasool ho gayi hai. Kul baqaya raqam {balance} hai.',
      'Raseed no: {reference}',
      'Wajib-ul-ada raqam: {overdue}',
      'Agli qist: {nextDueAmount}, {nextDueDate} tak',
      'Shukriya,',
      '{business}',
    ].join('\n'),
  },
};

export const DEFAULT_TEMPLATES = READY_TEMPLATES.english;
