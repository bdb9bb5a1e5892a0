/** A bundled asset: Metro exports its numeric id, and Vite its URL. */
declare module '*.ttf' {
  const source: number | string;
  export default source;
}
