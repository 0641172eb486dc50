import type { Translation } from '../../translation.types';
import type en from '../en/pdf';

export default {
  export: 'Xuất PDF',
  failed: 'Không tạo được PDF. Hãy kiểm tra dung lượng trống rồi thử lại.',
  madeWith: 'Taekwondo Training Tracker. Hỗ trợ tập luyện, không phải lời khuyên y tế.',
} satisfies Translation<typeof en>;
