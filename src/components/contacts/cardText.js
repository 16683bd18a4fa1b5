/** Returns, for example, "Learning lead · Kestrel Labs", or an empty string. */
export function describeOccupation({ jobTitle, organisationName }) {
  return [jobTitle, organisationName].filter(Boolean).join(' · ');
}

/** Omits the "(0)" of "+44 (0)20 …", and dials an extension after a pause. */
function getPhoneUrl(phone) {
  const number = phone.replace(/^(\+\d+) ?\(0\)/, '$1').replace(/(ext\.?|x)/i, ',');
  return `tel:${number.replace(/[^+\d,]/g, '')}`;
}

/** Returns the contact details that are set, each with the URL that opens it. */
export function listContactDetails({ email, phone, website }) {
  const emailUrl = `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
  return [
    { label: 'Email', icon: 'email-outline', text: email, url: emailUrl },
    { label: 'Phone', icon: 'phone-outline', text: phone, url: getPhoneUrl(phone) },
    { label: 'Website', icon: 'web', text: website.replace(/^https:\/\//, ''), url: website },
  ].filter(({ text }) => text !== '');
}
