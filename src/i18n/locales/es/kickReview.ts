import type { Translation } from '../../translation.types';
import type en from '../en/kickReview';

export default {
  review: {
    open: 'Revisar cada patada',
    hint: 'Toca una patada para verla y corregirla.',
    kick: 'Patada {{n}} de {{of}}',
    previous: 'Patada anterior',
    next: 'Patada siguiente',
    again: 'Repetir',
    picture: 'La patada a cámara lenta, con la trayectoria del pie y la línea de la cadera',
    hip: 'Cadera',
    noReplay: 'No se conservó el movimiento de esta patada.',
    unseen: 'La cámara no vio esta patada.',
    camera: { counted: 'Cámara: contada · {{leg}}', tooLow: 'Cámara: muy baja · {{leg}}' },
    ruling: '¿Cuenta esta patada?',
    counts: 'Cuenta',
    doesNotCount: 'No cuenta',
    remove: 'Quitar',
    leg: 'Pierna',
    add: 'Añadir una patada después',
    added: 'Añadida',
    rejected: 'Anulada',
    totals: 'Total {{total}} · cámara {{camera}}',
    apply: 'Usar estas correcciones',
  },
  move: {
    title: 'Pasar a otro atleta',
    message: 'La velocidad, la altura y la potencia se recalculan para el cuerpo de esa persona.',
    owner: 'Mis propios tests',
    action: 'Pasar el test',
    moved: 'Test traspasado',
  },
  hand: {
    title: 'Anotar un resultado a mano',
    about: 'Para un test antiguo o un día sin cámara.',
    subtitle: 'Las patadas de cada serie. Quedará marcado como contado a mano.',
  },
} satisfies Translation<typeof en>;
