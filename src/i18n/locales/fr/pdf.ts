import type { Translation } from '../../translation.types';
import type en from '../en/pdf';

export default {
  export: 'Exporter en PDF',
  failed: 'Le PDF n’a pas pu être créé. Vérifie l’espace libre de l’appareil, puis réessaie.',
  madeWith: 'Taekwondo Training Tracker. Une aide à l’entraînement, pas un avis médical.',
} satisfies Translation<typeof en>;
