import type { SwitchingRule } from '../../domain/sampling/switchingAdvice';

export const SWITCHING_TEXTS: Record<SwitchingRule, { title: string; reason: string }> = {
  normalToTightened: {
    title: 'Tightened inspection is advised',
    reason: '2 or more of this supplier’s lots were rejected within the last 5.',
  },
  normalToReduced: {
    title: 'Reduced inspection is allowed',
    reason:
      'This supplier’s last 10 lots were accepted. Production must be steady, and the buyer must agree.',
  },
  tightenedToNormal: {
    title: 'Normal inspection can resume',
    reason: 'This supplier’s last 5 lots were accepted on tightened inspection.',
  },
  stayTightened: {
    title: 'Stay on tightened inspection',
    reason:
      'This supplier’s last lot was tightened. That continues until 5 lots in a row are accepted.',
  },
  discontinue: {
    title: 'Stop until the supplier corrects the cause',
    reason:
      '5 lots were rejected on tightened inspection. After the correction, resume on tightened.',
  },
  reducedRejected: {
    title: 'Return to normal inspection',
    reason: 'This supplier’s last lot was rejected on reduced inspection.',
  },
  reducedInGap: {
    title: 'Return to normal inspection',
    reason: 'On this supplier’s last lot, a count fell between Ac and Re of the reduced plan.',
  },
};
