// Metro replaces an imported asset with its numeric module id.
export default 1;
