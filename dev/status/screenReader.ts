/** A page cannot tell, and react-native-web always says yes. Set `localStorage.screenReader = 'on'`. */
export function watchScreenReader(listener: (isOn: boolean) => void): () => void {
  listener(localStorage.getItem('screenReader') === 'on');
  return () => undefined;
}
