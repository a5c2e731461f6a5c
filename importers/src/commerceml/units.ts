/** The common units of OKEI, the classifier by whose codes 1C names units. */
const STANDARD_UNITS = [
  { code: '796', name: 'шт', fullName: 'штука' },
  { code: '778', name: 'упак', fullName: 'упаковка' },
  { code: '166', name: 'кг', fullName: 'килограмм' },
  { code: '163', name: 'г', fullName: 'грамм' },
  { code: '112', name: 'л', fullName: 'литр' },
  { code: '006', name: 'м', fullName: 'метр' },
  { code: '715', name: 'пар', fullName: 'пара' },
  { code: '839', name: 'компл', fullName: 'комплект' },
  { code: '868', name: 'бут', fullName: 'бутылка' },
];

export function isUnitCode(text: string): boolean {
  return /^\d+$/.test(text);
}

export function findUnitName(code: string, namesByCode: Record<string, string>) {
  return namesByCode[code] ?? STANDARD_UNITS.find((unit) => unit.code === code)?.name;
}

export function findUnitCode(unitName: string, namesByCode: Record<string, string>) {
  const key = unitName.toLowerCase().replace(/\.$/, '');
  return (
    Object.keys(namesByCode).find((code) => namesByCode[code] === unitName) ??
    STANDARD_UNITS.find(({ name, fullName }) => key === name || key === fullName)?.code
  );
}
