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
    peopleBehind: 'Despeja el espacio detrás de ti',
    addLight: 'Está oscuro. Pon más luz',
    holdStill: 'Bien. No te muevas',
  },
  doubt: {
    fewFrames: 'Pocas imágenes por patada. Pon más luz.',
    badAngle: 'Las patadas se veían mal desde ahí. Graba de perfil.',
    lostFoot: 'El pie quedó oculto demasiadas veces.',
    fewKicks: 'Muy pocas patadas para medir.',
    peopleBehind: 'Había gente o un espejo detrás. Graba ante una pared lisa.',
    poorLight: 'Poca luz para seguir el pie. Pon más luz.',
    tiltedCamera: 'Esta cámara no detecta su inclinación. Graba de perfil o usa un móvil.',
    oneLeg: 'Patea con las dos piernas para poder medir.',
  },
} satisfies Translation<typeof en>;
