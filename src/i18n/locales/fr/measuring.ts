import type { Translation } from '../../translation.types';
import type en from '../en/measuring';

export default {
  guidance: {
    noBody: 'Entre dans le cadre',
    feetCut: 'Recule pour montrer tes pieds',
    headCut: 'Recule pour montrer ta tête',
    tooNear: 'Recule',
    tooFar: 'Approche-toi',
    offCentre: 'Place-toi au centre',
    noRoom: 'Laisse plus de place pour frapper',
    slowCamera: 'La caméra est lente. Éclaire plus',
    notSteady: 'Reste immobile, en garde',
    turnSideOn: 'Mets-toi de profil pour mieux mesurer',
    holdStill: 'Bien. Ne bouge plus',
  },
  doubt: {
    fewFrames: 'Trop peu d’images par coup. Éclaire plus.',
    badAngle: 'Coups vers la caméra. Filme de profil.',
    lostFoot: 'Le pied était trop souvent caché.',
  },
} satisfies Translation<typeof en>;
