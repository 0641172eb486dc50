import { router } from 'expo-router';

export const openExercise = (name: string): void => router.push({ pathname: '/exercise', params: { name } });
