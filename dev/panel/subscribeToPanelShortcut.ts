import { DevSettings, Linking, Platform } from 'react-native';

/** A function key types no text, so it cannot fire while someone fills in a form. */
const BROWSER_KEY = 'F2';
const LINK_SUFFIX = '/dev-panel';

/** Calls `listener` when the developer asks for the dev panel. Returns the unsubscriber. */
export function subscribeToPanelShortcut(listener: () => void): () => void {
  if (Platform.OS === 'web') {
    const handleKeyDown = ({ key }: KeyboardEvent): void => {
      if (key === BROWSER_KEY) listener();
    };
    // A focused TextInput stops key events from bubbling.
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }
  DevSettings.addMenuItem('Daylark dev panel', listener);
  // Expo Go draws its own developer menu, which may leave out custom items.
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (url.endsWith(LINK_SUFFIX)) listener();
  });
  return () => subscription.remove();
}
