import AsyncStorage from '@react-native-async-storage/async-storage';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
    jest.requireActual('react-native-keyboard-controller/jest'),
);

beforeEach(async () => {
    jest.useFakeTimers({ now: new Date(2027, 2, 1, 15, 0) });
    await AsyncStorage.clear();
});
