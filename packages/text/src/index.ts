export { hasDecimalSeparator, isBlank, parseDecimal } from './decimal';
export { normalizeDigits } from './digits';
export { normalizeSearchText, tokenizeSearchText } from './search-text';
