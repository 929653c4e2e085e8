import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';

// The default of 1 s is too short for the whole app on a busy CI machine.
configure({ asyncUtilTimeout: 10_000 });

// The automatic cleanup first yields to the event loop, where a timer can update state outside `act`.
afterEach(cleanupAsync);
