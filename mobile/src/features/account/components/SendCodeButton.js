import Button from '../../../components/Button';

/** A screen's main action until there is a code to type, and then a link. */
const SendCodeButton = ({ again, ...button }) => (
  <Button
    kind={again ? 'link' : 'primary'}
    label={again ? 'Send another code' : 'Send code'}
    {...button}
  />
);

export default SendCodeButton;
