declare module '*.zip' {
  /** Metro's id of a bundled file. */
  const id: number;
  export default id;
}
