import { repository } from '@/infrastructure/database';
import type { Profile } from '@/shared/domain/person.types';
import { useWrite, type Writer } from '@/shared/hooks/useWrite';

export const useSaveProfile = (): Writer<Profile> => useWrite('profile.save', repository.profile.save);
