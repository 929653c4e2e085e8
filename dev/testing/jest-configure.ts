import { configure } from '@testing-library/react-native';

// The default of 1 s is too short for the whole app on a busy CI machine.
configure({ asyncUtilTimeout: 10_000 });
