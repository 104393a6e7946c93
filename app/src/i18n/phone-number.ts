/** Groups the digits of a French number. Any other number stays as it was entered. */
export function formatPhoneNumber(phone: string): string {
  return phone.replace(/^(\+33)(\d)(\d\d)(\d\d)(\d\d)(\d\d)$/, '$1 $2 $3 $4 $5 $6');
}
