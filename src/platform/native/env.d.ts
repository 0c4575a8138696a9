/** Inlined at bundle time by react-native-dotenv; see babel.config.cjs. */
declare module '@env' {
  export const API_URL: string | undefined;
}
