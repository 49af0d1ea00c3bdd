import Page from "@components/frames/Page";
import PageScroll from "@components/frames/PageScroll";

const ImportPage = ({ footer, children }) => (
  <Page title="Import balances" footer={footer}>
    <PageScroll>{children}</PageScroll>
  </Page>
);

export default ImportPage;
