import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

export function useIsKeyboardUp(): boolean {
  const [isUp, setUp] = useState(false);
  useEffect(() => {
    const watches = [
      Keyboard.addListener('keyboardDidShow', () => setUp(true)),
      Keyboard.addListener('keyboardDidHide', () => setUp(false)),
    ];
    return () => watches.forEach((watch) => watch.remove());
  }, []);
  return isUp;
}
