import { router, useRoute } from 'expo-router';

/** A screen opened by a link or a reload may have nothing behind it. */
export function goBack(): void {
    if (router.canGoBack()) router.back();
    else router.replace('/');
}

/** Not the router's `useLocalSearchParams`, which decodes a second time and would turn the id `%41` into `A`. */
export function useRouteParams(): Partial<Record<string, string | string[]>> {
    return { ...useRoute().params };
}
