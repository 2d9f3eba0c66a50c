declare module '*.png' {
  /** The bundler's number for the file on phones, and its address in browsers. */
  const source: number | { uri: string };
  export default source;
}
