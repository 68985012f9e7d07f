import { BackHandler } from 'react-native';
import type { BackButton } from './backButton';

export const nativeBackButton: BackButton = {
  addPressHandler(onPress) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  },
};
