/** The stack that react-native-web uses for the system font. */
export const mapFont =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';
