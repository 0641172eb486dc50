import type { Translation } from '../../translation.types';
import type en from '../en/measuring';

export default {
  guidance: {
    noBody: 'Entra en el encuadre',
    feetCut: 'Aléjate hasta que se vean los pies',
    headCut: 'Aléjate hasta que se vea la cabeza',
    tooNear: 'Aléjate',
    tooFar: 'Acércate',
    offCentre: 'Ponte en el centro',
    noRoom: 'Deja más espacio para la patada',
    slowCamera: 'La cámara va lenta. Pon más luz',
    notSteady: 'Quédate en guardia sin moverte',
    turnSideOn: 'Ponte de perfil para medir mejor',
    holdStill: 'Bien. No te muevas',
  },
  doubt: {
    fewFrames: 'Pocas imágenes por patada. Pon más luz.',
    badAngle: 'Patadas hacia la cámara. Graba de perfil.',
    lostFoot: 'El pie quedó oculto demasiadas veces.',
  },
} satisfies Translation<typeof en>;
