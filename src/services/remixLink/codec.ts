// Loaded only when a link is made or opened.
export { encode as qrCodeOf } from 'uqr';
export { linkTextOf, readLinkText } from './linkText';
