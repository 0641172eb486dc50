import type { Translation } from '../../translation.types';
import type en from '../en/pdf';

export default {
  export: 'Exportar PDF',
  failed: 'No se pudo crear el PDF. Comprueba que haya espacio libre y vuelve a intentarlo.',
  madeWith: 'Taekwondo Training Tracker. Una ayuda para entrenar, no un consejo médico.',
} satisfies Translation<typeof en>;
