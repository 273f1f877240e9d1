export { hide as hideSplash, preventAutoHideAsync as holdSplash } from 'expo-splash-screen';
