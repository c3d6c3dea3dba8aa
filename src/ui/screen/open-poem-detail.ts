import { router } from 'expo-router';

export function openPoemDetail(poemNumber: number): void {
  router.navigate(`/poems/${poemNumber}`);
}
