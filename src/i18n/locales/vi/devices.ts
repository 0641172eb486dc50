import type { Translation } from '../../translation.types';
import type en from '../en/devices';

export default {
  title: 'Thiết bị đo nhịp tim',
  subtitle: 'Có nhịp tim trực tiếp, buổi tập sẽ có thêm vùng nhịp tim, TRIMP và calo.',
  pulse: 'Nhịp tim',
  noPulse: 'Chưa có nhịp tim',
  connected: 'Đã kết nối · {{bpm}} bpm',
  source: { label: 'Nguồn nhịp tim', none: 'Không', strap: 'Đai đo', watch: 'Đồng hồ' },
  strap: {
    find: 'Tìm đai đo nhịp tim',
    another: 'Ghép đai khác',
    forget: 'Quên đai này',
    nearby: 'Đai ở gần',
    howTo: 'Làm ẩm điện cực và đeo đai trước: đai tự bật khi chạm da.',
    connecting: 'Đang kết nối…',
    notFound: 'Không có tín hiệu. Hãy đeo đai và ở gần máy.',
    lost: 'Đai bị ngắt kết nối',
    retrying: 'Cứ tập tiếp. Máy thử kết nối lại mỗi {{seconds}} giây.',
  },
  watch: {
    waiting: 'Mở ứng dụng trên đồng hồ và chạm “Chỉ đo nhịp tim”.',
    lost: 'Đồng hồ bị ngắt kết nối',
    retrying: 'Cứ tập tiếp. Hãy xem ứng dụng còn chạy trên đồng hồ không.',
    modes:
      'Mở ứng dụng trên đồng hồ. “Tập luyện” bắt đầu một buổi đối kháng tại đây. “Chỉ đo nhịp tim” chỉ gửi nhịp tim và không bao giờ tạo buổi tập.',
    elsewhere:
      'Ứng dụng đồng hồ cần Apple Watch và iPhone. Với đồng hồ khác, hãy bật tính năng phát nhịp tim rồi ghép như một đai đo.',
    face: {
      workout: 'Buổi tập đang chạy trên điện thoại',
      pulseOnly: 'Đang gửi nhịp tim',
      testRunning: 'Đang kiểm tra: chỉ gửi nhịp tim',
      finished: 'Buổi tập đã kết thúc',
    },
  },
  bluetooth: {
    unsupported: 'Ở đây không dùng được Bluetooth. Hãy dùng ứng dụng điện thoại, Chrome hoặc Edge.',
    off: 'Bluetooth đang tắt. Hãy bật để kết nối với đai.',
    refused: 'Ứng dụng chưa được phép dùng Bluetooth. Hãy cho phép trong cài đặt để kết nối với đai.',
    pairAgain: 'Trình duyệt quên đai khi bạn đóng trang. Hãy tìm lại để kết nối.',
    failed: 'Không tìm được. Hãy tắt rồi bật lại Bluetooth và thử lại.',
  },
  widget: { open: 'Mở ứng dụng để xem gợi ý hôm nay' },
} satisfies Translation<typeof en>;
