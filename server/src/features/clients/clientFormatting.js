export function formatFullName({ firstName, lastName }) {
  return [firstName, lastName].filter(Boolean).join(' ');
}

/** `2118 N Quincy Street, Arlington, VA 22207` */
export function formatAddress({ addressLine, city, region, postalCode }) {
  return `${addressLine}, ${city}, ${region} ${postalCode}`;
}

export function formatGreeting({ firstName }) {
  return firstName ? `Hello ${firstName},` : 'Hello,';
}
