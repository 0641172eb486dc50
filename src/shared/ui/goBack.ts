import { router } from 'expo-router';

/** Back, or to Today from a screen that was opened by a link or a reload. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));
