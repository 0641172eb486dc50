import type { Translation } from '../../translation.types';
import type en from '../en/premium';

export default {
  title: 'Premium',
  subtitle: 'Buổi tập, thể trạng, kiểm tra bằng camera và sao lưu luôn miễn phí.',
  noPayment: 'Bản này không thu tiền. Premium bắt đầu ngay và không mất phí.',
  benefit: {
    tests: 'Lưu bài kiểm tra và so với mốc chuẩn',
    history: 'Toàn bộ lịch sử tập luyện',
    pdf: 'Báo cáo PDF của buổi tập và bài kiểm tra',
    club: 'CLB: kiểm tra và theo dõi vận động viên',
  },
  planLabel: 'Gói',
  plan: { monthly: 'Theo tháng', annual: 'Theo năm' },
  see: 'Xem Premium',
  start: 'Bắt đầu Premium',
  restore: 'Khôi phục giao dịch',
  active: 'Premium đang bật',
  until: '{{plan}}, đến {{date}}',
  neverDeletes: 'Khi Premium hết hạn, lịch sử cũ và CLB sẽ bị ẩn. Không có gì bị xóa.',
  lapsed: 'Premium đã hết hạn vào {{date}}. Mọi thứ bạn đã lưu vẫn còn trên thiết bị này.',
  problem: {
    cancelled: 'Giao dịch đã bị hủy. Bạn vẫn dùng gói miễn phí.',
    unreachable: 'Cửa hàng không phản hồi hoặc đã từ chối. Bạn vẫn dùng gói miễn phí. Hãy thử lại.',
    nothingToRestore: 'Cửa hàng không có gói đăng ký nào còn hạn của bạn.',
  },
  locked: {
    club: {
      title: 'CLB thuộc gói Premium',
      message: 'Kiểm tra 3×45 cho vận động viên, mỗi người có lịch sử, mốc chuẩn và PDF riêng.',
    },
    history: {
      title: 'Lịch sử cũ thuộc gói Premium',
      message:
        'Gói miễn phí hiển thị {{days}} ngày gần nhất. Dữ liệu cũ hơn vẫn được giữ và tính vào tải tập luyện.',
    },
  },
} satisfies Translation<typeof en>;
