import '../../dev/libraryWarnings';

// The router's testing library installs Reanimated's mock, which lacks what the ring needs.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// Without sizes, FlashList mounts every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default);
